import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../global/useNow.js';
import { FullScreenModal } from '../map/FullScreenModal.js';
import { MapView } from '../map/MapView.js';
import { useMapFocus } from '../map/useMapFocus.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { useIsWide } from '../ui/useIsWide.js';
import { DiscardPanel } from './DiscardPanel.js';
import { DrawingPanel } from './DrawingPanel.js';
import { PlaceSearchModal } from './PlaceSearchModal.js';
import { useDrawnPoints } from './useDrawnPoints.js';
import { useOwnMarker } from './useOwnMarker.js';

const DRAWING_ZOOM = 15;

/** `onDone` receives the waypoints. */
export function RouteEditor({ initialPoints, onDone, onClose }) {
  const isWide = useIsWide();
  const timeMs = useNow();
  const drawing = useDrawnPoints(initialPoints);
  const { ownMember, requestOwnFix } = useOwnMarker();
  const { focus, focusPoint } = useMapFocus(initialPoints.at(-1));
  const [openDialog, setOpenDialog] = useState(null);

  function showPoint(point) {
    focusPoint(point, DRAWING_ZOOM);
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

  function requestClose() {
    // Android's back button also arrives here while the discard panel is open.
    if (openDialog) setOpenDialog(null);
    else if (drawing.isDirty) setOpenDialog('discard');
    else onClose();
  }

  return (
    <FullScreenModal
      title="Draw route"
      onClose={requestClose}
      overlay={
        openDialog === 'discard' && (
          <DiscardPanel onDiscard={onClose} onCancel={() => setOpenDialog(null)} />
        )
      }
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
          onDone={() => onDone(drawing.points)}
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
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  wideLayout: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '50%' },
});
