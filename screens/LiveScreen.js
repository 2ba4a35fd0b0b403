import { LiveTrip } from '../components/live/LiveTrip.js';
import { NoLiveTrip } from '../components/live/NoLiveTrip.js';
import { useCurrentTrip } from '../components/live/useCurrentTrip.js';

export function LiveScreen() {
  const trip = useCurrentTrip();

  return trip ? <LiveTrip key={trip.id} trip={trip} /> : <NoLiveTrip />;
}
