import { useServiceState } from '../../global/servicesContext.js';
import { formatDate } from '../../shared/domain/format.js';
import { Notice } from '../ui/Notice.js';

export function PlusExpiryNotice({ trip }) {
  const { isPaid, expiresAt, trustedUntil } = useServiceState('entitlement', (state) => state);

  if (!isPaid || trip.state !== 'draft' || trustedUntil > trip.plannedStart) return null;

  return expiresAt !== null && expiresAt <= trip.plannedStart ? (
    <Notice
      tone="warning"
      title="Trailkin Plus runs out before this trip"
      message={`Offline maps lock on ${formatDate(expiresAt)} unless your subscription renews.`}
    />
  ) : (
    <Notice
      tone="warning"
      title="Go online before you set off"
      message={`Trailkin Plus is confirmed until ${formatDate(trustedUntil)}. Open the app with a connection in the week before the trip, or offline maps will be locked.`}
    />
  );
}
