import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_ROW_WIDTH = 260;

/**
 * Classifies the window's width relative to the text size. `isNarrow` is true on a small phone,
 * and `isStacked` when the text is so large that a row's parts no longer fit side by side.
 */
export function useLayoutSize() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isStacked: width / fontScale < MIN_ROW_WIDTH,
  };
}
