import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from './FullScreenModal.js';
import { MapView } from './MapView.js';

export function MapModal({ title, mapState, onClose }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <MapView mapState={mapState} style={[styles.map, { marginBottom: bottom }]} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
