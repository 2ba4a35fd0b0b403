import { InviteBar } from '../components/invite/InviteBar.js';
import { InviteButtons } from '../components/invite/InviteButtons.js';
import { MemberList } from '../components/members/MemberList.js';
import { useMemberRemoval } from '../components/members/useMemberRemoval.js';
import { MissingTrip } from '../components/tripDetail/MissingTrip.js';
import { useTrip } from '../components/trips/useTrip.js';
import { ConfirmPanel } from '../components/ui/ConfirmPanel.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { useIsShort } from '../components/ui/useIsShort.js';
import { getCurrentMembers, isPastTrip } from '../shared/domain/trip.js';

export function MembersScreen({ navigation, route }) {
  const trip = useTrip(route.params.tripId);
  const removal = useMemberRemoval(route.params.tripId);
  const isShort = useIsShort();

  if (!trip) return <MissingTrip onBack={navigation.goBack} />;

  const isOpen = !isPastTrip(trip);

  return (
    <Screen
      title="Team"
      subtitle={isOpen ? `${getCurrentMembers(trip).length} joined` : trip.name}
      onBack={navigation.goBack}
      headerRight={isOpen && isShort && <InviteButtons trip={trip} />}
      headerContent={isOpen && !isShort && <InviteBar trip={trip} />}
      isScrollable={false}
    >
      <MemberList
        trip={trip}
        onRemove={isOpen && trip.isOrganizer ? removal.requestRemoval : undefined}
      />
      <ConfirmPanel
        {...removal.panelProps}
        isDestructive
        title={`Remove ${removal.member?.label}?`}
        message="They will no longer see the team, and their position and SOS will not reach you. The trip gets a new join code."
        confirmLabel="Remove"
      >
        {removal.hasOpenAlert && (
          <Notice tone="danger" message="They have an open alert. Make sure they are safe first." />
        )}
      </ConfirmPanel>
    </Screen>
  );
}
