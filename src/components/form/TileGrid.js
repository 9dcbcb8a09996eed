import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { ENTRY_TYPE_ICONS } from '../../../components/entryTypeIcons';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { ENTRY_TYPES } from '../../../domain/entryTypes';
import { t } from '../../../i18n';
import { radius, spacing } from '../../../theme/tokens';

// The narrowest screen on which the longest label fits its tile at a font scale of 1.
const MIN_SCREEN_WIDTH = 320;

export function EntryTypeGrid({ value, onChange }) {
  const { tones } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={t('entry.type')} style={styles.grid}>
      {ENTRY_TYPES.map((type) => {
        const label = t(`entryTypes.${type}`);
        const { color, container } = tones[type];
        const selectedStyle = { backgroundColor: container, boxShadow: `inset 0 0 0 2px ${color}` };
        return (
          <Card
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && selectedStyle]}
          >
            <Icon name={ENTRY_TYPE_ICONS[type]} tone={type} size="lg" />
            <Text
              variant="labelSmall"
              isCentered
              maxFontSizeMultiplier={Math.max(1, width / MIN_SCREEN_WIDTH)}
            >
              {label}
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
    flexBasis: '18%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
});
