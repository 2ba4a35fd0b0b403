import { useState } from 'react';

import { canAcknowledge } from '../../shared/domain/alertDetails.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { IncomingSos } from './IncomingSos.js';
import { useOpenSosAlerts } from './useOpenSosAlerts.js';
import { WindowOverlay } from './WindowOverlay.js';

/** Covers the app with the oldest teammate SOS that this member has not acknowledged. */
export function IncomingSosOverlay() {
  const ownMemberId = useOwnMemberId();
  const [dismissedSosIds, setDismissedSosIds] = useState([]);
  const pendingSosAlerts = useOpenSosAlerts().filter(
    (alert) => canAcknowledge(alert, ownMemberId) && !dismissedSosIds.includes(alert.id),
  );
  const sos = pendingSosAlerts.at(-1);

  if (!sos) return null;

  return (
    <WindowOverlay>
      <IncomingSos
        key={sos.id}
        sos={sos}
        otherSosCount={pendingSosAlerts.length - 1}
        onDismiss={() => setDismissedSosIds((sosIds) => [...sosIds, sos.id])}
      />
    </WindowOverlay>
  );
}
