import { View } from 'react-native';

import { joinLabel } from '../i18n/format';
import { createStylesHook } from '../theme/createStylesHook';
import { GRID_MAX_FONT_SCALE, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

/** A coloured figure above its label. With `onPress` it is a filter button. */
export function StatTile({ label, value, tone, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Card
      accessible
      aria-label={joinLabel([label, value])}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="headlineSmall" tone={tone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

export function StatTileRow({ children }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.md,
  },
  selectedTile: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
}));
