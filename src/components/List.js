import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '../theme/layout';
import { FAB_CLEARANCE, spacing } from '../theme/tokens';

// Keeps the first results visible between a focused search bar and the keyboard.
const KEYBOARD_CLEARANCE = 120;

function renderScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

/** The virtualised list of a screen. It ends clear of the floating action button. */
export function List({ items, renderItem, getKey, header, emptyState }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={getKey}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layout.column}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
});
