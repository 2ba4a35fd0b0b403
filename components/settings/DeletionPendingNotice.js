import { useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

export function DeletionPendingNotice() {
  const isPending = useServiceState('deletion', (state) => state.isPending);

  if (!isPending) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="Your old data is still on the server"
      message="It is deleted the next time you are online, so keep the app until this message is gone."
    />
  );
}
