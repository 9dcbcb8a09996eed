import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { layout } from '../../theme/layout';
import { TRANSITION_MS } from '../../theme/tokens';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 48;
const FADE_DISTANCE = 320;

/** Calls `onPage(1)` after a swipe to the left and `onPage(-1)` after a swipe to the right. */
export function SwipePager({ onPage, children }) {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / FADE_DISTANCE,
    transform: [{ translateX: offsetX.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('calendar-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= PAGING_DISTANCE) {
        onPage(-Math.sign(translationX));
        // The new page enters from the opposite side.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[layout.grow, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
