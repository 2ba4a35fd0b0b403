import { isShareLinkActive } from '../../functions/contract/expiry.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { useInitialLoad } from '../plus/useInitialLoad.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Notice } from '../ui/Notice.js';
import { ShareLinkCard } from './ShareLinkCard.js';

export function ActiveLinks({ trip }) {
  const { shareLinks } = useServices();
  const now = useNow();
  const links = useServiceState('shareLinks', (state) => state.linksByTripId[trip.id]);
  const { errorMessage, reload } = useInitialLoad(() => shareLinks.loadLinks(trip.id));
  const activeLinks = links?.filter((link) => isShareLinkActive(link, trip, now));

  return (
    <>
      {errorMessage && (
        <Notice tone="warning" message={errorMessage} actionLabel="Try again" onAction={reload} />
      )}
      {!errorMessage && !activeLinks && <LoadingState label="Loading links" />}
      {!errorMessage && activeLinks?.length === 0 && (
        <Card>
          <ListRow
            icon="link-variant-off"
            iconColor="secondaryText"
            title="No active links"
            subtitle="Only your teammates can see this trip."
          />
        </Card>
      )}
      {activeLinks?.map((link) => (
        <ShareLinkCard key={link.id} link={link} tripName={trip.name} />
      ))}
    </>
  );
}
