import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { toPercentage } from '../../theme/layout';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

// The share of a row that its tiles take before they grow; the rest is left for the gaps.
const ROW_FRACTION = 0.9;

/** A radio group of `options` (`{ value, label, icon, tone }`) in `columnCount` columns. */
export function TileGrid({ label, options, columnCount, value, onChange }) {
  const { tones } = useTheme();
  const maxFontScale = useMaxFontScale();
  const flexBasis = toPercentage(ROW_FRACTION / columnCount);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { color, container } = tones[option.tone];
        const selectedStyle = { backgroundColor: container, boxShadow: `inset 0 0 0 2px ${color}` };
        return (
          <Card
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { flexBasis }, isSelected && selectedStyle]}
          >
            <Icon name={option.icon} tone={option.tone} size="lg" />
            <Text variant="labelSmall" isCentered maxFontSizeMultiplier={maxFontScale}>
              {option.label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 1,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
});
