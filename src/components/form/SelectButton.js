import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { joinLabel } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OptionPicker } from './OptionPicker';

/** A compact select control for use outside a form. */
export function SelectButton({ label, options, value, onChange }) {
  const styles = useStyles();
  const selectedLabel = options.find((option) => option.value === value).label;
  const maxFontScale = useMaxFontScale();
  return (
    <OptionPicker
      label={label}
      options={options}
      value={value}
      onChange={onChange}
      renderAnchor={(openPicker) => (
        <Touchable
          aria-label={joinLabel([label, selectedLabel])}
          onPress={openPicker}
          style={styles.button}
        >
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
            style={layout.shrink}
          >
            {selectedLabel}
          </Text>
          <Icon name="menu-down" tone="default" />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outlineVariant,
  },
}));
