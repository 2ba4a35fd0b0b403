import { JoinForm } from '../../components/join/JoinForm.js';

export function JoinScreen({ navigation, route }) {
  const joinCode = route.params?.joinCode;

  function openTrip(tripId) {
    // The user may have closed the form while the request was pending.
    if (navigation.isFocused()) navigation.replace('TripDetail', { tripId });
  }

  return (
    <JoinForm
      key={joinCode}
      initialCode={joinCode}
      onJoined={openTrip}
      onClose={navigation.goBack}
    />
  );
}
