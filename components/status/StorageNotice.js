import { useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

export function StorageNotice() {
  const hasWriteFailure = useServiceState('storage', (state) => state.hasWriteFailure);

  if (!hasWriteFailure) return null;

  return (
    <Notice
      tone="danger"
      icon="harddisk-remove"
      title="This phone cannot save"
      message="Its storage may be full. Free some space, or positions and alerts can be lost. You can still send an SOS."
    />
  );
}
