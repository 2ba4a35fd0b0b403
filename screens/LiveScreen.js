import { StyleSheet } from 'react-native';

import { LiveTrip } from '../components/live/LiveTrip.js';
import { useCurrentTrip } from '../components/live/useCurrentTrip.js';
import { useLiveSelection } from '../components/live/useLiveSelection.js';
import { SosBanner } from '../components/sos/SosBanner.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { radii } from '../global/theme.js';

export function LiveScreen({ navigation }) {
  const trip = useCurrentTrip();
  const selection = useLiveSelection();

  if (trip) return <LiveTrip key={trip.id} trip={trip} selection={selection} />;

  return (
    <Screen title="Live" subtitle="Your position is not being shared">
      <SosBanner style={styles.sosBanner} />
      <EmptyState
        icon="radar"
        title="No trip is under way"
        message="Your team appears here once the organizer starts a trip."
      >
        <Button label="Go to trips" onPress={() => navigation.navigate('Trips')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sosBanner: { borderRadius: radii.card },
});
