import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { radius, spacing, summaryCardGradient } from '../theme/tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The blue card at the top of a screen. Its text uses the onFill and onFillMuted tones. */
export function SummaryCard({ style, children }) {
  return (
    <LinearGradient
      colors={summaryCardGradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
