import { isTripShared } from '../../functions/contract/expiry.js';
import { useNow } from '../../global/useNow.js';
import { Notice } from '../ui/Notice.js';

export function ShareLinkNotice({ trip }) {
  const now = useNow();

  if (!isTripShared(trip, now) || trip.leftAt !== null) return null;

  return (
    <Notice
      icon="link-variant"
      title="A Family Share link is active"
      message="Anyone who has it sees each member’s name and latest position."
    />
  );
}
