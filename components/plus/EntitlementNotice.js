import { useServices, useServiceState } from '../../global/servicesContext.js';
import { formatDate } from '../../shared/domain/format.js';
import { FieldError } from '../ui/FieldError.js';
import { Notice } from '../ui/Notice.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { PLANS } from './plans.js';

function getLockExplanation({ isAwaitingConnection, hasLapsed, expiresAt }) {
  if (isAwaitingConnection) {
    return {
      title: 'Your purchase is not confirmed yet',
      message:
        'Trailkin Plus unlocks by itself once this phone is online. You do not need to pay again.',
    };
  }
  if (hasLapsed) {
    return {
      title: `Trailkin Plus ended on ${formatDate(expiresAt)}`,
      message:
        'Your maps and past trips are still on this phone. If your plan has renewed, go online to unlock them.',
    };
  }
  return {
    title: 'Go online to unlock Trailkin Plus',
    message: 'This phone has not been able to check your purchase for 7 days.',
  };
}

/** Says where an earlier purchase stands. Renders nothing for someone who has made none. */
export function EntitlementNotice() {
  const { entitlement } = useServices();
  const status = useServiceState('entitlement', (state) => state);
  const refresh = useAsyncAction(entitlement.refreshEntitlement);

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
  if (status.kind === 'none' && !status.isAwaitingConnection) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        {...getLockExplanation(status)}
        actionLabel={refresh.isPending ? 'Checking…' : 'Check now'}
        onAction={refresh.run}
      />
      <FieldError
        message={
          refresh.error && 'Your purchase could not be checked. Try again with a connection.'
        }
      />
    </>
  );
}
