import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { LoadingState } from '../components/ui/LoadingState.js';
import { Screen } from '../components/ui/Screen.js';

export function LaunchScreen({ hasFailed, onRetry }) {
  return (
    <Screen title="Trailkin">
      {hasFailed ? (
        <EmptyState
          icon="database-alert-outline"
          tone="danger"
          title="Trailkin could not start"
          message="It is not sharing your position and cannot send an SOS, so in an emergency call for help. Free up some storage on this phone, then try again."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      ) : (
        <LoadingState label="Opening your trips" />
      )}
    </Screen>
  );
}
