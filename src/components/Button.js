import { StyleSheet } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';

import { useMaxFontScale } from '../hooks/useMaxFontScale';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';

/** A pill button. While `isBusy` it shows a progress indicator and ignores presses. */
export function Button({
  mode = 'contained',
  label,
  tone,
  isBusy,
  isCompact,
  onPress,
  style,
  ...props
}) {
  const { tones } = useTheme();
  const maxFontScale = useMaxFontScale();
  const hasIcon = Boolean(props.icon) || isBusy;

  function handlePress() {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <PaperButton
      mode={mode}
      loading={isBusy}
      maxFontSizeMultiplier={isCompact ? maxFontScale : undefined}
      textColor={tones[tone]?.color}
      accessibilityLabel={label}
      onPress={handlePress}
      style={[styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={isCompact && [styles.compactLabel, !hasIcon && styles.compactLabelWithoutIcon]}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  content: { minHeight: 48 },
  compactContent: { minHeight: MIN_TOUCH_SIZE },
  compactLabel: { marginRight: spacing.lg },
  compactLabelWithoutIcon: { marginLeft: spacing.lg },
});
