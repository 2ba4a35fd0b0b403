import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

export function MissingTrip({ onBack }) {
  return (
    <Screen title="Trip" onBack={onBack}>
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title="This trip is not on this phone"
        message="Go back to see your trips."
      />
    </Screen>
  );
}
