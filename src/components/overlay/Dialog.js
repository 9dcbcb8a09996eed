import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

const MAX_HEIGHT_FRACTION = 0.85;

/** A dialog that is open while it is mounted. `actions` is an array of Button props. */
export function Dialog({ title, message, actions, onDismiss, children }) {
  // On iOS, Paper would resolve a percentage against the dialog's own height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Overlay>
      <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { maxHeight }]}>
        <ScrollView bounces={false} contentContainerStyle={[layout.column, styles.texts]}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          {Boolean(message) && <Text tone="muted">{message}</Text>}
        </ScrollView>
        {children && <View style={styles.content}>{children}</View>}
        <View style={[styles.actions, actions.length > 2 && styles.stackedActions]}>
          {actions.map((action) => (
            <Button key={action.label} mode="text" isCompact {...action} />
          ))}
        </View>
      </PaperDialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.lg, borderRadius: radius.sheet },
  texts: { paddingHorizontal: spacing.xl },
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  stackedActions: { flexDirection: 'column-reverse', flexWrap: 'nowrap', alignItems: 'flex-end' },
});
