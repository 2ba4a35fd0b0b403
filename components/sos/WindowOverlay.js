import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole window, open modals included. iOS cannot present a Modal beside another. */
export function WindowOverlay({ children }) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View aria-modal style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }

  return (
    // The empty handler keeps Android's back button from closing the overlay.
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {children}
    </Modal>
  );
}
