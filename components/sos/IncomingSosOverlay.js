import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { canAcknowledge } from '../../shared/domain/alertDetails.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Button } from '../ui/Button.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { TeammateSosView } from './TeammateSosView.js';
import { WindowOverlay } from './WindowOverlay.js';

/** Covers the app with the oldest teammate SOS that this member has not acknowledged. */
export function IncomingSosOverlay() {
  const navigation = useNavigation();
  const { alertActions } = useServices();
  const { vibrate } = usePlatform();
  const ownMemberId = useOwnMemberId();
  const [dismissedSosIds, setDismissedSosIds] = useState([]);
  const sos = useServiceState('alerts', (state) =>
    state.alerts.findLast(
      (alert) =>
        alert.type === 'sos' &&
        canAcknowledge(alert, ownMemberId) &&
        !dismissedSosIds.includes(alert.id),
    ),
  );
  const sosId = sos?.id;
  const acknowledgeAction = useAsyncAction(() => alertActions.acknowledgeAlert(sosId));

  useEffect(() => {
    if (!sosId) return;
    Keyboard.dismiss();
    vibrate('warning');
  }, [sosId, vibrate]);

  // A failed acknowledgement must not lock the app. The SOS screen then offers it again.
  async function acknowledgeSos() {
    navigation.navigate('Sos', { alertId: sosId });
    await acknowledgeAction.run();
    setDismissedSosIds((sosIds) => [...sosIds, sosId]);
  }

  if (!sos) return null;

  return (
    <WindowOverlay>
      <TeammateSosView
        key={sosId}
        sos={sos}
        onOpenHelp={acknowledgeSos}
        footer={
          <Button
            label="Acknowledge"
            variant="danger"
            isLoading={acknowledgeAction.isPending}
            onPress={acknowledgeSos}
          />
        }
      />
    </WindowOverlay>
  );
}
