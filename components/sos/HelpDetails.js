import { useServiceState } from '../../global/servicesContext.js';
import { getAlertPosition } from '../../shared/domain/alertDetails.js';
import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { Disclaimer } from '../settings/Disclaimer.js';
import { PositionCard } from '../team/PositionCard.js';
import { RelativePositionRow } from '../team/RelativePositionRow.js';
import { useNewestPosition } from '../team/useNewestPosition.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { HelpActions } from './HelpActions.js';
import { NearestTeammateSection } from './NearestTeammateSection.js';

/** What a caller tells the rescue service about the sender of `sos`, or else about this member. */
export function HelpDetails({ trip, sos, onOpenHelp }) {
  const profile = useServiceState('settings', (state) => state.profile);
  const isCurrentTrip = useIsCurrentTrip(trip?.id);
  const memberId = sos?.memberId ?? profile.memberId;
  const isOwn = memberId === profile.memberId;
  const memberLabel = isOwn ? profile.displayName : getMemberLabel(trip, memberId);
  const newestPosition = useNewestPosition(memberId);
  const position = sos ? getAlertPosition(sos, newestPosition) : newestPosition;

  return (
    <>
      <Section title={isOwn ? 'Your position' : 'Their position'}>
        {position ? (
          <PositionCard isLarge position={position}>
            {!isOwn && <RelativePositionRow position={position} />}
          </PositionCard>
        ) : (
          <Card>
            <ListRow
              icon="map-marker-question"
              iconColor="warning"
              title="No position known"
              subtitle={
                isOwn
                  ? 'An SOS does not need one. If you call, describe where you are.'
                  : 'If you call, describe where they were last seen.'
              }
            />
          </Card>
        )}
      </Section>
      <HelpActions memberLabel={memberLabel} position={position} onOpen={onOpenHelp} />
      {trip?.emergencyNote ? (
        <Section title="Emergency note">
          <Card isPadded>
            <Text selectable>{trip.emergencyNote}</Text>
          </Card>
        </Section>
      ) : null}
      {isOwn && isCurrentTrip && <NearestTeammateSection trip={trip} />}
      <Disclaimer />
    </>
  );
}
