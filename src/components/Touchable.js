import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Repeated taps have one target, so DoubleTapGuard passes them.
  target: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.6 },
});
