import { Keyboard, View } from 'react-native';

import { t } from '../../i18n';
import { joinLabel } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { FIELD_HEIGHT, radius, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useIsInSheet } from '../overlay/SheetContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldMessage';

/** A button that looks like an outlined text field and opens a picker. */
export function FieldButton({ label, text, icon, error, hint, onPress, onClear, style }) {
  const styles = useStyles();
  const isInSheet = useIsInSheet();
  const labelTone = error ? 'error' : 'muted';
  const isClearable = Boolean(text && onClear);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={style}>
      <View style={[styles.outline, error && styles.errorOutline]}>
        <Touchable
          aria-label={joinLabel([label, text])}
          onPress={handlePress}
          style={[styles.button, !isClearable && styles.buttonWithIcon]}
        >
          <Text
            variant="bodyLarge"
            tone={text ? 'default' : labelTone}
            numberOfLines={2}
            style={layout.fill}
          >
            {text || label}
          </Text>
          {!isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            tone="muted"
            size="md"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {Boolean(text) && (
        <Text
          aria-hidden
          variant="bodySmall"
          tone={labelTone}
          numberOfLines={1}
          style={[styles.label, isInSheet && styles.labelInSheet]}
        >
          {label}
        </Text>
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

// The dimensions match those of Paper's outlined TextInput.
const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
  },
  errorOutline: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    paddingLeft: 15,
    paddingVertical: spacing.md,
  },
  buttonWithIcon: { paddingRight: spacing.md },
  label: {
    position: 'absolute',
    top: -spacing.xxs,
    left: spacing.md,
    maxWidth: '88%',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  labelInSheet: { backgroundColor: colors.surface },
}));
