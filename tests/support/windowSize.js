import { Dimensions } from 'react-native';

/** Jest's default window is 750 dp wide, which the app lays out as a tablet. */
export function setPhoneWindow() {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
}
