import { StyleSheet } from 'react-native';

import { spacing } from './tokens';

/** Layout styles that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  alignEnd: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spreadWrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  column: { gap: spacing.md },
  compactColumn: { gap: spacing.sm },
  tightColumn: { gap: spacing.xs },
  screenContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

/** Converts a fraction to a percentage dimension. */
export function toPercentage(fraction) {
  return `${fraction * 100}%`;
}
