import { render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

function createTouchEvent({ timeStamp = 0, target = 1, pageX = 100 } = {}) {
  const touch = { target, pageX, pageY: 700 };
  return { timeStamp, nativeEvent: { ...touch, changedTouches: [touch] } };
}

test.each([
  [
    'captures a quick tap on another control at the same position',
    { timeStamp: 200, target: 2 },
    true,
  ],
  ['passes a quick tap on the same control', { timeStamp: 200 }, false],
  ['passes a later tap', { timeStamp: 400, target: 2 }, false],
  ['passes a quick tap at another position', { timeStamp: 200, target: 2, pageX: 150 }, false],
])('%s', (title, secondTouch, expectedCapture) => {
  render(<DoubleTapGuard />);
  const { onTouchEnd, onStartShouldSetResponderCapture } = screen.root.props;

  onTouchEnd(createTouchEvent());

  expect(onStartShouldSetResponderCapture(createTouchEvent(secondTouch))).toBe(expectedCapture);
});
