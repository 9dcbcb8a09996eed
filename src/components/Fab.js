import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { radius, spacing } from '../theme/tokens';
import { useToastClearance } from './overlay/toastClearance';

/** The button that adds a record. It shows `label` as text only if `isExtended`. */
export function Fab({ label, isExtended, onPress }) {
  useToastClearance();
  return (
    <FAB
      icon="plus"
      label={isExtended ? label : undefined}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.fab}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, borderRadius: radius.pill },
});
