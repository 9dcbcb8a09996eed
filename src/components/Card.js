import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radius, spacing } from '../theme/tokens';
import { useIsInSheet } from './overlay/SheetContext';
import { Touchable } from './Touchable';

/** A rounded surface; a button if it has `onPress`. `hasRows` leaves vertical padding to its rows. */
export function Card({ hasRows, style, ...props }) {
  const styles = useStyles();
  const isInSheet = useIsInSheet();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isInSheet && styles.inSheet, !hasRows && styles.padded, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, dark }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
  },
  inSheet: { backgroundColor: dark ? colors.surfaceVariant : colors.background },
  padded: { paddingVertical: spacing.lg },
}));
