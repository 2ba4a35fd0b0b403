import { useServices, useServiceState } from '../../global/servicesContext.js';
import { formatDate } from '../../shared/domain/format.js';
import { Notice } from '../ui/Notice.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { PLANS } from './plans.js';

/** Says where an earlier purchase stands. Renders nothing for someone who has made none. */
export function EntitlementNotice() {
  const { entitlement } = useServices();
  const status = useServiceState('entitlement', (state) => state);
  const refresh = useAsyncAction(entitlement.refreshEntitlement);
  const retryProps = {
    actionLabel: refresh.isPending ? 'Checking…' : 'Check now',
    onAction: refresh.run,
  };

  if (status.isPaid) {
    const plan = PLANS[status.kind];
    return (
      <Notice
        tone="success"
        title="Trailkin Plus is active"
        message={`${plan.name} plan. ${plan.terms}`}
      />
    );
  }
  if (status.isAwaitingConnection) {
    return (
      <Notice
        tone="warning"
        title="Your purchase is not confirmed yet"
        message="Trailkin Plus unlocks by itself once this phone is online. You do not need to pay again."
        {...retryProps}
      />
    );
  }
  if (status.hasLapsed) {
    return (
      <Notice
        tone="warning"
        title={`Trailkin Plus ended on ${formatDate(status.expiresAt)}`}
        message="Your maps and past trips are still on this phone. If your plan has renewed, go online to unlock them."
        {...retryProps}
      />
    );
  }
  if (status.kind !== 'none') {
    return (
      <Notice
        tone="warning"
        title="Go online to unlock Trailkin Plus"
        message="This phone has not been able to check your purchase for 7 days."
        {...retryProps}
      />
    );
  }
  return null;
}
