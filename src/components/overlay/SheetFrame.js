import BottomSheet from '@gorhom/bottom-sheet';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing, TRANSITION_MS } from '../../theme/tokens';
import { useDialogs } from './ChoiceDialogProvider';
import { Overlay } from './Overlay';
import { SheetContext } from './SheetContext';
import { SheetBackdrop, SheetFooter, SheetHeader } from './SheetParts';

const ANIMATION_CONFIG = { duration: TRANSITION_MS };

/**
 * A bottom sheet that opens on mount and calls `onClose` after its closing animation. `ref`
 * exposes `close()`, and `requestClose()`, which asks for confirmation first while `isDirty`.
 * `slots` are `title`, `subtitle`, `leading`, `headerAction` and `footer`.
 */
export function SheetFrame({ ref, isDirty, onClose, children, ...slots }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { confirmDiscard } = useDialogs();
  const bottomSheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet() {
    setIsClosing(true);
    Keyboard.dismiss();
    bottomSheetRef.current?.forceClose();
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      closeSheet();
    }
  }

  useImperativeHandle(ref, () => ({ close: closeSheet, requestClose }));
  useBackHandler(requestClose);
  // The sheet avoids the keyboard only for its own inputs.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay isClosing={isClosing}>
      <SheetContext value={{ ...slots, requestClose, footerHeight, setFooterHeight }}>
        <BottomSheet
          ref={bottomSheetRef}
          // An accessible sheet is a single element to VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!isDirty}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.sm}
          backdropComponent={SheetBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHeader}
          footerComponent={SheetFooter}
          style={styles.sheet}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </SheetContext>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
