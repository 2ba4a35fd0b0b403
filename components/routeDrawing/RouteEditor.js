import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../global/useNow.js';
import { createDrawnRoute } from '../../shared/domain/route.js';
import { FullScreenModal } from '../map/FullScreenModal.js';
import { MapView } from '../map/MapView.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { useIsWide } from '../ui/useIsWide.js';
import { DrawingPanel } from './DrawingPanel.js';
import { PlaceSearchModal } from './PlaceSearchModal.js';
import { useDrawnPoints } from './useDrawnPoints.js';
import { useOwnMarker } from './useOwnMarker.js';

const DRAWING_ZOOM = 15;

export function RouteEditor({ onDone, onClose }) {
  const isWide = useIsWide();
  const timeMs = useNow();
  const drawing = useDrawnPoints();
  const { ownMember, requestOwnFix } = useOwnMarker();
  const [focus, setFocus] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);

  function showPoint({ lat, lon }) {
    setFocus((current) => ({ key: (current?.key ?? 0) + 1, lat, lon, zoom: DRAWING_ZOOM }));
    setOpenDialog(null);
  }

  const locateAction = useAsyncAction(async () => showPoint(await requestOwnFix()));

  function addPoint(point) {
    locateAction.clearError();
    drawing.addPoint(point);
  }

  function addTypedPoint(point) {
    addPoint(point);
    showPoint(point);
  }

  function handleMapEvent({ type, index, point }) {
    if (type === 'pointAdded') addPoint(point);
    if (type === 'pointMoved') drawing.movePoint(index, point);
  }

  return (
    <FullScreenModal
      title="Draw route"
      onClose={() => (drawing.points.length > 0 ? setOpenDialog('discard') : onClose())}
    >
      <View style={[styles.pane, isWide && styles.wideLayout]}>
        <MapView
          mapState={{ drawnPoints: drawing.points, members: [ownMember], focus, timeMs }}
          onEvent={handleMapEvent}
          style={styles.pane}
        />
        <DrawingPanel
          drawing={drawing}
          locateAction={locateAction}
          onSearch={() => setOpenDialog('search')}
          onDone={() => onDone(createDrawnRoute(drawing.points))}
          style={isWide ? styles.pane : styles.bottomPanel}
        />
      </View>
      {openDialog === 'search' && (
        <PlaceSearchModal
          onShowPoint={showPoint}
          onAddPoint={addTypedPoint}
          onClose={() => setOpenDialog(null)}
        />
      )}
      <ConfirmPanel
        isVisible={openDialog === 'discard'}
        title="Discard this route?"
        message="The waypoints you placed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep drawing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setOpenDialog(null)}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  wideLayout: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '50%' },
});
