import { View } from 'react-native';

import { useMaxFontScale } from '../hooks/useMaxFontScale';
import { createStylesHook } from '../theme/createStylesHook';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** `options` is an array of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[layout.center, styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="labelLarge"
                tone={isSelected ? 'onPrimary' : 'muted'}
                isCentered
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  thumb: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.field - SEGMENT_INSET,
    overflow: 'hidden',
  },
  selectedThumb: { backgroundColor: colors.primary },
}));
