import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { layout } from '../../theme/layout';

/** The ids of the open sheets and dialogs, topmost last. */
const useOverlayStack = create(() => ({ ids: [] }));

export function useIsOverlayOpen() {
  return useOverlayStack(({ ids }) => ids.length > 0);
}

/** Renders above the app. Screen readers can reach only the topmost overlay. */
export function Overlay({ isClosing, children }) {
  const overlayId = useId();
  const isCovered = useOverlayStack(({ ids }) => ids.slice(0, -1).includes(overlayId));

  useEffect(() => {
    if (isClosing) {
      return undefined;
    }
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, overlayId] }));
    return () => {
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== overlayId) }));
    };
  }, [overlayId, isClosing]);

  return (
    <Portal>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Hides `children` from screen readers while an overlay is open. */
export function OverlayBackground({ children }) {
  const isCovered = useIsOverlayOpen();
  return (
    <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
