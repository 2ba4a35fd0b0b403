import { InviteBar } from '../components/invite/InviteBar.js';
import { MemberList } from '../components/members/MemberList.js';
import { useMemberRemoval } from '../components/members/useMemberRemoval.js';
import { useIsOffline } from '../components/status/useIsOffline.js';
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
  const isOffline = useIsOffline();
  const isShort = useIsShort();

  if (!trip) return <MissingTrip onBack={navigation.goBack} />;

  const isOpen = !isPastTrip(trip);

  return (
    <Screen
      title="Team"
      subtitle={`${getCurrentMembers(trip).length} joined`}
      onBack={navigation.goBack}
      headerContent={isOpen && !isShort && <InviteBar trip={trip} />}
      isScrollable={false}
    >
      <MemberList
        trip={trip}
        header={
          isOffline ? (
            <Notice
              tone="neutral"
              icon="cloud-off-outline"
              message="You are offline, so this list may be out of date."
            />
          ) : null
        }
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
