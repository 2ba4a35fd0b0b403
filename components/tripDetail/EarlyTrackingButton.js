import { useServices } from '../../global/servicesContext.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';

const START_TEXTS = {
  title: 'Setting off without a signal?',
  message:
    'Tracking begins by itself when the organizer starts the trip, but only if Trailkin is open and online. Start it now, and your positions from the trip’s start onward are sent when you have a signal.',
  confirmLabel: 'Start tracking',
};
const STOP_TEXTS = {
  title: 'Stop tracking?',
  message: 'It begins again when this phone learns that the organizer has started the trip.',
  confirmLabel: 'Stop tracking',
};

export function EarlyTrackingButton({ trip }) {
  const { membership } = useServices();
  const isTracking = trip.localStartedAt !== null;
  const toggle = useConfirmedAction(() =>
    isTracking ? membership.stopTrackingEarly(trip.id) : membership.startTrackingEarly(trip.id),
  );

  return (
    <>
      <Button
        label={isTracking ? 'Stop tracking on this phone' : 'Start tracking on this phone'}
        variant="secondary"
        onPress={toggle.requestConfirmation}
      />
      <ConfirmPanel {...toggle.panelProps} {...(isTracking ? STOP_TEXTS : START_TEXTS)} />
    </>
  );
}
