import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SheetFrame } from './SheetFrame';
import { SheetFooterSpacer } from './SheetParts';

/** A sheet as tall as its scrollable `children`. Takes the props of SheetFrame. */
export function Sheet({ children, ...frameProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  // The keyboard shrinks a tall sheet, which can leave the focused input behind the footer.
  function scrollToFocusedInput() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
    );
  }

  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
        <SheetFooterSpacer />
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
