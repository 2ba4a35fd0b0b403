import { useState } from 'react';

import { ShareableTrips } from '../components/familyShare/ShareableTrips.js';
import { TripShareLinks } from '../components/familyShare/TripShareLinks.js';
import { useShareableTrips } from '../components/familyShare/useShareableTrips.js';
import { PlusGate } from '../components/plus/PlusGate.js';
import { Screen } from '../components/ui/Screen.js';

export function FamilyShareScreen({ navigation, route }) {
  const { trips, selectedTrip, hasActiveLink } = useShareableTrips(route.params?.tripId);
  // Revoking never needs Trailkin Plus, and revoking the last link must not bring up the paywall.
  const [hadActiveLink] = useState(hasActiveLink);

  return (
    <PlusGate isExempt={hasActiveLink || hadActiveLink}>
      <Screen
        title="Family Share"
        subtitle={selectedTrip?.name}
        onBack={navigation.goBack}
        isFullWidth={Boolean(selectedTrip)}
      >
        {selectedTrip ? (
          <TripShareLinks key={selectedTrip.id} trip={selectedTrip} />
        ) : (
          <ShareableTrips trips={trips} />
        )}
      </Screen>
    </PlusGate>
  );
}
