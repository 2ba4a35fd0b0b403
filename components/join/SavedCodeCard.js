import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** Offers a one-tap retry of the code that was entered without a connection. */
export function SavedCodeCard({ joinCode, onJoined }) {
  const { membership, settings } = useServices();
  const join = useAsyncAction(async () => onJoined(await membership.joinTrip(joinCode)));
  const removal = useAsyncAction(() => settings.update({ savedJoinCode: null }));
  const error = removal.error ?? join.error;

  return (
    <Card isPadded>
      <Text variant="label">You have not joined {joinCode} yet</Text>
      <FieldError message={getUserMessage(error)} />
      <ButtonRow>
        <Button label="Forget code" variant="secondary" onPress={removal.run} />
        <Button label="Join now" isLoading={join.isPending} onPress={join.run} />
      </ButtonRow>
    </Card>
  );
}
