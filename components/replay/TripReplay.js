import { StyleSheet } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { spacing } from '../../global/theme.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatPercent } from '../../shared/domain/format.js';
import { createTripGpxFile } from '../../shared/domain/plus/gpxExport.js';
import { formatTripPeriod } from '../history/historyText.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { ReplayPlayer } from './ReplayPlayer.js';
import { useReplay } from './useReplay.js';

export function TripReplay({ trip, onBack }) {
  const { shareFile } = usePlatform();
  const { replay, loadedRatio, error, reload } = useReplay(trip.id);
  const gpxExport = useAsyncAction(() => shareFile(createTripGpxFile(trip, replay.tracks)));

  return (
    <Screen
      title={trip.name}
      subtitle={formatTripPeriod(trip)}
      onBack={onBack}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="export-variant"
          label="Export tracks as GPX"
          color="onBrand"
          isDisabled={!replay || gpxExport.isPending}
          onPress={gpxExport.run}
        />
      }
    >
      {gpxExport.error && (
        <Notice
          tone="danger"
          title="Not exported"
          message={getUserMessage(gpxExport.error)}
          actionLabel="Dismiss"
          onAction={gpxExport.clearError}
          style={styles.notice}
        />
      )}
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="The replay did not open"
          message={getUserMessage(error)}
        >
          <Button label="Try again" onPress={reload} />
        </EmptyState>
      )}
      {!error && !replay && (
        <LoadingState label={`Preparing the replay, ${formatPercent(loadedRatio)}`} />
      )}
      {replay && <ReplayPlayer trip={trip} replay={replay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
});
