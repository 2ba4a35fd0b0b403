import { useState } from 'react';

import { useServices } from '../../global/servicesContext.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { useOpenAlerts } from '../trips/useOpenAlerts.js';

export function useMemberRemoval(tripId) {
  const { organizer } = useServices();
  const [member, setMember] = useState(null);
  const removal = useConfirmedAction(() => organizer.removeMember(tripId, member.memberId));
  const openAlerts = useOpenAlerts(tripId);

  function requestRemoval(selectedMember) {
    setMember(selectedMember);
    removal.requestConfirmation();
  }

  return {
    member,
    hasOpenAlert: openAlerts.some((alert) => alert.memberId === member?.memberId),
    panelProps: removal.panelProps,
    requestRemoval,
  };
}
