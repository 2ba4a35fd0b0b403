import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { isOpenSos } from '../../shared/domain/alertDetails.js';
import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { AlertCard } from '../alerts/AlertCard.js';
import { sortBySeverity } from '../alerts/sortBySeverity.js';
import { DetailPane } from '../live/DetailPane.js';
import { Badge } from '../ui/Badge.js';
import { Notice } from '../ui/Notice.js';
import { Section } from '../ui/Section.js';
import { FactGrid } from './FactGrid.js';
import { MemberAvatar } from './MemberAvatar.js';
import { listMemberFacts } from './memberFacts.js';
import { PositionCard } from './PositionCard.js';
import { RelativePositionRow } from './RelativePositionRow.js';
import { STATUS_BADGES } from './teamText.js';

/** `focusedAlert` may be resolved, or concern a member who has since left. */
export function MemberPane({ trip, team, memberId, focusedAlert, onClose }) {
  const units = useServiceState('settings', (state) => state.units);
  const now = useNow();

  const entry = team.entries.find((candidate) => candidate.memberId === memberId);
  const isSelf = entry === team.self;
  // The banner above the pane already shows an open SOS, so the position comes first.
  const topAlert = focusedAlert && !isOpenSos(focusedAlert) ? focusedAlert : null;
  const otherAlerts = team.openAlerts.filter(
    (alert) => alert.memberId === memberId && alert.id !== topAlert?.id,
  );

  return (
    <DetailPane
      title={isSelf ? 'You' : getMemberLabel(trip, memberId)}
      leading={entry && <MemberAvatar {...entry} size={32} />}
      badge={
        <Badge isInHeader {...(entry ? STATUS_BADGES[entry.status] : { label: 'Left the trip' })} />
      }
      onClose={onClose}
    >
      {topAlert && <AlertCard alert={topAlert} />}
      {entry?.position && (
        <PositionCard position={entry.position}>
          {!isSelf && <RelativePositionRow position={entry.position} />}
        </PositionCard>
      )}
      {entry?.position === null && (
        <Notice
          tone="neutral"
          icon="map-marker-question"
          title="No position yet"
          message="The phone may have no signal, or its location may be off."
        />
      )}
      {entry?.position && !entry.isFresh && <Section title="At the last update" />}
      {entry && <FactGrid facts={listMemberFacts(entry, { self: team.self, units, now })} />}
      {sortBySeverity(otherAlerts).map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </DetailPane>
  );
}
