import { useRef } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

/**
 * Consumes the second tap of a double tap if another control has moved under the finger, such as
 * the Save button of a form that the first tap opened, or the next row of a reordered list.
 */
export function DoubleTapGuard({ children }) {
  const lastTapRef = useRef(null);

  function handleTouchEnd({ nativeEvent, timeStamp }) {
    const [{ pageX, pageY }] = nativeEvent.changedTouches;
    lastTapRef.current = { pageX, pageY, target: nativeEvent.target, timeStamp };
  }

  function isMisdirectedTap({ nativeEvent: { pageX, pageY, target }, timeStamp }) {
    const lastTap = lastTapRef.current;
    return (
      lastTap !== null &&
      target !== lastTap.target &&
      timeStamp - lastTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE
    );
  }

  return (
    <View
      onTouchEnd={handleTouchEnd}
      onStartShouldSetResponderCapture={isMisdirectedTap}
      onResponderRelease={(event) => event.preventDefault()}
      style={layout.fill}
    >
      {children}
    </View>
  );
}
