import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 240;

/** True when text is so large that a long word needs the whole width of a card. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
