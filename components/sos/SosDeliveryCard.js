import { isSosDelivered } from '../../shared/domain/alertDetails.js';
import { getSosStatusText } from '../../shared/domain/alerts/alertText.js';
import { formatTime } from '../../shared/domain/format.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

const CONFIRMED_ICON = { icon: 'check-circle', iconColor: 'success' };

/** Keeps "a path accepted it" apart from "a person saw it", because only the second means help. */
export function SosDeliveryCard({ sos }) {
  const trip = useAlertTrip(sos);
  const isOffline = useIsOffline();

  const sentTimes = Object.values(sos.sentAtByPath);
  const isSent = sentTimes.length > 0;
  const isSeen = sos.acknowledgements.length > 0;

  return (
    <Card aria-live="polite">
      {!isSosDelivered(sos) && (
        <ListRow
          icon="alert-circle"
          iconColor="danger"
          title={getSosStatusText(sos, trip)}
          titleColor="danger"
          subtitle="Trying again every 10 seconds. A call or a text may get through without data."
        />
      )}
      {isSent && (
        <ListRow
          {...CONFIRMED_ICON}
          title={getSosStatusText({ ...sos, acknowledgements: [] }, trip)}
          subtitle={formatTime(Math.min(...sentTimes))}
        />
      )}
      {isSent && !isSeen && (
        <ListRow
          icon="progress-clock"
          iconColor="warning"
          title="Nobody has seen it yet"
          subtitle={
            isOffline
              ? 'No connection now, so an answer may not reach you. Trying again every 10 seconds.'
              : 'Sending again every 10 seconds'
          }
        />
      )}
      {isSeen && (
        <ListRow
          {...CONFIRMED_ICON}
          title={getSosStatusText(sos, trip)}
          subtitle={formatTime(sos.acknowledgements[0].createdAt)}
        />
      )}
    </Card>
  );
}
