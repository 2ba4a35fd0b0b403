import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { SECOND_MS } from '../../functions/contract/time.js';
import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { TeammateSosView } from './TeammateSosView.js';

// Acknowledge appears where the tab bar or the previous SOS's button was. A tap meant for those
// would tell the sender that someone has seen this SOS, and stop its retries.
const ACKNOWLEDGE_DELAY_MS = SECOND_MS;

export function IncomingSos({ sos, otherSosCount, onDismiss }) {
  const navigation = useNavigation();
  const { alertActions } = useServices();
  const { vibrate } = usePlatform();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const acknowledgeAction = useAsyncAction(() => alertActions.acknowledgeAlert(sos.id));

  useEffect(() => {
    Keyboard.dismiss();
    vibrate('warning');
    const timerId = setTimeout(() => setHasDelayElapsed(true), ACKNOWLEDGE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [vibrate]);

  // A failed acknowledgement must not lock the app. The SOS screen then offers it again.
  async function acknowledgeSos() {
    navigation.navigate('Sos', { alertId: sos.id });
    await acknowledgeAction.run();
    onDismiss();
  }

  return (
    <TeammateSosView
      sos={sos}
      onOpenHelp={acknowledgeSos}
      footer={
        <Button
          label="Acknowledge"
          variant="danger"
          isDisabled={!hasDelayElapsed}
          isLoading={acknowledgeAction.isPending}
          onPress={acknowledgeSos}
        />
      }
    >
      {otherSosCount > 0 && (
        <Notice
          tone="danger"
          icon="alarm-light"
          title={`${otherSosCount} more SOS after this one`}
        />
      )}
    </TeammateSosView>
  );
}
