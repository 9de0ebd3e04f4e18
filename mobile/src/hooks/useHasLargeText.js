import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 240;

/** True when text is so large that a long word needs the whole width of a card. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

/** Returns the font scale from which text counts as large on this phone. */
export function useLargeTextScale() {
  return useWindowDimensions().width / MIN_TWO_COLUMN_WIDTH;
}
