import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '../theme/layout';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Explains why there is no content. `children` are its action buttons. */
export function EmptyState({ icon, tone = 'primary', title, message, isCompact, children }) {
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <View style={[layout.center, styles.container]}>
      <View
        style={[
          layout.center,
          styles.circle,
          isCompact && styles.compactCircle,
          { backgroundColor },
        ]}
      >
        <Icon name={icon} tone={tone} size={isCompact ? 'lg' : 'xl'} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'titleMedium' : 'headlineSmall'}
        isCentered
        style={styles.text}
      >
        {title}
      </Text>
      <Text tone="muted" isCentered style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, padding: spacing.xl },
  circle: { width: 112, height: 112, marginBottom: spacing.md, borderRadius: radius.pill },
  compactCircle: { width: 56, height: 56, marginBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
