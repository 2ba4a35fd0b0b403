import { Modal } from 'react-native';

import { FormScreen } from '../ui/FormScreen.js';

/** Covers the screen while it is mounted. `children` fill the space below the header. */
export function FullScreenModal({ title, onClose, children }) {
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
    </Modal>
  );
}
