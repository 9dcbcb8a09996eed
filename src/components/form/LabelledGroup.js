import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

/** Puts a label above a group of choices, and the error or hint below it. */
export function LabelledGroup({ label, error, hint, children }) {
  return (
    <View>
      <Text variant="labelLarge" tone={error ? 'error' : 'muted'} style={styles.label}>
        {label}
      </Text>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.sm },
});
