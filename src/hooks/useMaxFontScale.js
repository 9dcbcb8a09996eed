import { useWindowDimensions } from 'react-native';

const MIN_SCREEN_WIDTH = 320;

/** Returns the largest font scale for text that cannot wrap and just fits the narrowest screen. */
export function useMaxFontScale() {
  return Math.max(1, useWindowDimensions().width / MIN_SCREEN_WIDTH);
}
