import { Modal } from 'react-native';

import { BottomPanelOverlay } from './BottomPanelOverlay.js';

/** A BottomPanelOverlay above the whole window. */
export function BottomPanel({ isVisible, onClose, ...overlayProps }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={() => onClose()}
    >
      <BottomPanelOverlay onClose={onClose} {...overlayProps} />
    </Modal>
  );
}
