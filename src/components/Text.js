import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

/** `variant` is a key of `theme.fonts` and `tone` a key of `theme.tones`. */
export function Text({
  variant = 'bodyMedium',
  tone = 'default',
  isTabular,
  isCentered,
  style,
  ...props
}) {
  const { color } = useTheme().tones[tone];
  return (
    <PaperText
      variant={variant}
      style={[{ color }, isTabular && styles.tabular, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
