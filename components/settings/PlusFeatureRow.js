import { useServiceState } from '../../global/servicesContext.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';

/** A ListRow that leads to a paid feature, with a lock for users who have not paid. */
export function PlusFeatureRow({ icon, title, onPress }) {
  const isPaid = useServiceState('entitlement', (state) => state.isPaid);

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={isPaid ? undefined : 'Needs Trailkin Plus'}
      icon={icon}
      title={title}
      trailing={!isPaid && <Badge label="Plus" tone="info" icon="lock-outline" />}
      onPress={onPress}
    />
  );
}
