import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 280;

/** True when the font is so large for the screen that a badge cannot share a line with text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
