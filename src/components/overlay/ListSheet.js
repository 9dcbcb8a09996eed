import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../theme/tokens';
import { SheetFrame } from './SheetFrame';
import { SheetFooterSpacer } from './SheetParts';

// Enough rows to fill the tallest sheet, so that the sheet opens at its final height.
const INITIAL_ROW_COUNT = 20;

/** A sheet with a virtualised list of `items`. Takes the props of SheetFrame. */
export function ListSheet({ items, renderItem, ...frameProps }) {
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetFlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        ItemSeparatorComponent={<Divider />}
        ListFooterComponent={SheetFooterSpacer}
        contentContainerStyle={styles.content}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
