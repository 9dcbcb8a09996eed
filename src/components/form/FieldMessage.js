import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';

/** Shows a field's validation `error`, or its `hint` while there is no error. */
export function FieldMessage({ error, hint }) {
  const message = error?.message ?? hint;
  if (!message) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      accessibilityLiveRegion="polite"
      variant="bodySmall"
      tone={error ? 'error' : 'muted'}
      style={styles.message}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingLeft: spacing.lg, paddingTop: spacing.xs },
});
