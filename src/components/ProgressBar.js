import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createStylesHook } from '../theme/createStylesHook';
import { toPercentage } from '../theme/layout';
import { radius } from '../theme/tokens';

/** A decorative bar filled to `fraction`. The adjacent text must give the same value. */
export function ProgressBar({ fraction, tone = 'primary' }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].color;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.track, { width: toPercentage(Math.min(fraction, 1)), backgroundColor }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.outlineVariant },
}));
