import { useWindowDimensions } from 'react-native';

const MIN_LANDSCAPE_WIDTH = 560;
const MIN_PORTRAIT_WIDTH = 700;

/** Returns whether the window fits two panes: landscape, dual-screen or tablet. */
export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width >= (width > height ? MIN_LANDSCAPE_WIDTH : MIN_PORTRAIT_WIDTH);
}
