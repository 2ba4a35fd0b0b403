import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding style that clears a display cutout in landscape. */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
