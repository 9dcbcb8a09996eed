import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { spacing } from '../theme/tokens';

/** Holds the buttons at the bottom of a screen that has no tab bar. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
