import { formatCount, formatDateTime } from '../../shared/domain/format.js';
import { FactList } from '../settings/FactList.js';

export function PastTripSummary({ trip }) {
  const milestones = [
    { icon: 'flag-outline', title: 'Trip started', timeMs: trip.startedAt },
    {
      icon: 'logout',
      title: trip.hasLostAccess ? 'Your sharing stopped' : 'You left',
      timeMs: trip.leftAt,
    },
    {
      icon: 'flag-checkered',
      title: trip.startedAt === null ? 'Trip cancelled' : 'Trip ended',
      timeMs: trip.endedAt,
    },
  ];
  const facts = [
    ...milestones
      .filter(({ timeMs }) => timeMs !== null)
      .map(({ timeMs, ...fact }) => ({ ...fact, text: formatDateTime(timeMs) })),
    {
      icon: 'account-group-outline',
      title: formatCount(trip.members.length, 'hiker'),
      text: trip.members.map((member) => member.label).join(', '),
    },
  ];

  return <FactList title="Summary" facts={facts} />;
}
