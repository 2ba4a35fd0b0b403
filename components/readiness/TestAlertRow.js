import { useState } from 'react';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

export function TestAlertRow() {
  const { reminders } = useServices();
  const [hasSent, setHasSent] = useState(false);
  const test = useAsyncAction(async () => {
    await reminders.sendTestAlert();
    setHasSent(true);
  });

  const hint = hasSent
    ? 'Heard nothing? Check the volume and Do Not Disturb.'
    : 'Hear an alert on this phone only.';

  return (
    <ListRow
      aria-live="polite"
      icon="bell-ring-outline"
      title="Test alert"
      subtitle={getUserMessage(test.error) ?? hint}
      trailing={<Icon name="play-circle-outline" size={24} color="action" />}
      hasChevron={false}
      onPress={test.run}
    />
  );
}
