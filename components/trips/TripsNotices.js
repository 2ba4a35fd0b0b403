import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { radii, spacing } from '../../global/theme.js';
import { SavedCodeCard } from '../join/SavedCodeCard.js';
import { DeletionPendingNotice } from '../settings/DeletionPendingNotice.js';
import { SosBanner } from '../sos/SosBanner.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { NotificationNotice } from '../status/NotificationNotice.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { Notice } from '../ui/Notice.js';

export function TripsNotices({ hasLoadFailed, onReload, onJoined }) {
  const savedJoinCode = useServiceState('settings', (state) => state.savedJoinCode);
  const hasCurrentTrip = useServiceState('trips', (state) => state.currentTripId !== null);

  return (
    <View style={styles.notices}>
      {/* The gap after this empty view is a top margin that exists only when a notice renders. */}
      <View />
      <SosBanner style={styles.sosBanner} />
      <StorageNotice />
      {hasCurrentTrip && <LocationNotices />}
      {hasCurrentTrip && <NotificationNotice />}
      <DeletionPendingNotice />
      {savedJoinCode && (
        <SavedCodeCard key={savedJoinCode} joinCode={savedJoinCode} onJoined={onJoined} />
      )}
      {hasLoadFailed && (
        <Notice
          tone="warning"
          title="Your past trips could not be opened"
          actionLabel="Try again"
          onAction={onReload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
  sosBanner: { borderRadius: radii.card },
});
