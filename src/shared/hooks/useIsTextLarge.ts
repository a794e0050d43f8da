import { useWindowDimensions } from 'react-native';

// A 390-point window falls below this at a font scale of 1.4, and a 320-point window at 1.15.
const MIN_SCALED_WIDTH = 280;

/** Whether text is so large for the window that it needs the width of whatever is beside it. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
