import { useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

export function DeletionPendingNotice() {
  const isPending = useServiceState('deletion', (state) => state.isPending);

  if (!isPending) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-clock-outline"
      title="Your old data is still on the server"
      message="It is deleted as soon as the server can be reached. Keep the app until this message is gone."
    />
  );
}
