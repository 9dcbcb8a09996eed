import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '../theme/layout';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'muted' }) {
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size="sm" />}
      <Text variant="labelMedium" tone={tone} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** Wraps `badges`, an array of Badge props, onto as many lines as they need. */
export function BadgeList({ badges }) {
  return (
    <View style={styles.list}>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
});
