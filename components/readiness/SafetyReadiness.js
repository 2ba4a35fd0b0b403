import { useServiceState } from '../../global/servicesContext.js';
import { formatDistance } from '../../shared/domain/format.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { ReadinessRow } from './ReadinessRow.js';

/** `onEdit` takes the name of the form field to focus, if any. */
export function SafetyReadiness({ trip, onEdit }) {
  const units = useServiceState('settings', (state) => state.units);
  const thresholds = [
    `No movement for ${trip.noMovementMin} min`,
    trip.routeSummary && `Off route by ${formatDistance(trip.deviationM, units)}`,
    `No contact for ${trip.lostContactMin} min`,
  ];

  return (
    <Section title="Safety">
      <Card>
        {trip.emergencyNote ? (
          <ReadinessRow status="done" title="Emergency note" subtitle={trip.emergencyNote} />
        ) : (
          <ReadinessRow
            status="warning"
            title="No emergency note"
            subtitle={
              trip.isOrganizer ? 'It is shown with every SOS.' : 'Ask the organizer for one.'
            }
            actionLabel="Add note"
            onAction={trip.isOrganizer && (() => onEdit('emergencyNote'))}
          />
        )}
        <ReadinessRow
          status="done"
          title="Alert thresholds set"
          subtitle={thresholds.filter(Boolean).join('\n')}
          trailing={trip.isOrganizer && <Button variant="text" label="Change" onPress={onEdit} />}
        />
      </Card>
    </Section>
  );
}
