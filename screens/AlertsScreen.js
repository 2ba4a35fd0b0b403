import { StyleSheet, View } from 'react-native';

import { AlertList } from '../components/alerts/AlertList.js';
import { OfflineNotice } from '../components/alerts/OfflineNotice.js';
import { useCurrentTrip } from '../components/live/useCurrentTrip.js';
import { NotificationNotice } from '../components/status/NotificationNotice.js';
import { StorageNotice } from '../components/status/StorageNotice.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useServiceState } from '../global/servicesContext.js';
import { spacing } from '../global/theme.js';

export function AlertsScreen() {
  const trip = useCurrentTrip();
  const alerts = useServiceState('alerts', (state) => state.alerts);

  return (
    <Screen title="Alerts" subtitle={trip?.name ?? 'No trip is under way'} isScrollable={false}>
      <AlertList
        alerts={alerts}
        currentTripId={trip?.id}
        header={
          trip && (
            <View style={styles.notices}>
              <StorageNotice />
              <OfflineNotice message="New alerts and SOS may not reach you, and teammates can look out of contact." />
              <NotificationNotice />
            </View>
          )
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No alerts"
            message="During a trip, you are told when someone stops moving, leaves the route, loses contact or sends an SOS."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
