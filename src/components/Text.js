import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `variant` is a key of `theme.fonts` and `tone` a key of `theme.tones`. */
export function Text({
  variant = 'bodyMedium',
  tone = 'default',
  isTabular,
  isCentered,
  style,
  ...props
}) {
  const { fonts, tones } = useTheme();
  return (
    <NativeText
      style={[
        fonts[variant],
        { color: tones[tone].color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
