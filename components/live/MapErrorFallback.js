import { Button } from '../ui/Button.js';
import { PaneMessage } from './PaneMessage.js';

export function MapErrorFallback({ onRetry }) {
  return (
    <PaneMessage title="The map could not be shown" message="Radar, alerts and SOS do not need it.">
      <Button label="Reload map" variant="text" onPress={onRetry} />
    </PaneMessage>
  );
}
