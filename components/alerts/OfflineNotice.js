import { useIsOffline } from '../status/useIsOffline.js';
import { Notice } from '../ui/Notice.js';

/** Renders only while the server is unreachable. `message` names the consequence. */
export function OfflineNotice({ message }) {
  const isOffline = useIsOffline();

  if (!isOffline) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="You have no connection"
      message={message}
    />
  );
}
