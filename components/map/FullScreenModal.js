import { Modal } from 'react-native';

import { FormScreen } from '../ui/FormScreen.js';

/**
 * Covers the screen while it is mounted. `children` fill the space below the header, and `overlay`
 * lies above both.
 */
export function FullScreenModal({ title, onClose, overlay, children }) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <FormScreen title={title} onClose={onClose} isScrollable={false}>
        {children}
      </FormScreen>
      {overlay}
    </Modal>
  );
}
