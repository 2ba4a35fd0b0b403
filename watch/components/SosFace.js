import { StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Face } from './Face.js';
import { getConnectionWarning } from './linkStatusTexts.js';
import { SummaryAge } from './SummaryAge.js';
import { WatchText } from './WatchText.js';

function getDeliveryWarning({ ownSos, hasTripEnded }) {
  if (ownSos.isAcknowledged) return null;
  return hasTripEnded ? 'Trip ended. The team may not be listening.' : 'Nobody has seen it yet';
}

/** The wearer's SOS after the phone has taken over its delivery. */
export function SosFace({ summary, summaryAgeMs, linkStatus }) {
  const { statusText, isAcknowledged } = summary.ownSos;
  const teammateSos = summary.alerts.find((alert) => alert.isSos);
  const warningText = getConnectionWarning(summary, linkStatus) ?? getDeliveryWarning(summary);

  return (
    <Face>
      <SummaryAge summaryAgeMs={summaryAgeMs} linkStatus={linkStatus} />
      <WatchText role="heading" variant="label" color="danger">
        Your SOS is on
      </WatchText>
      <WatchText
        aria-live="assertive"
        variant="title"
        color={isAcknowledged ? 'success' : 'text'}
        numberOfLines={2}
      >
        {statusText}
      </WatchText>
      {warningText && <WatchText color="warning">{warningText}</WatchText>}
      {teammateSos && <WatchText color="danger">{teammateSos.title}</WatchText>}
      <WatchText variant="metadata" color="secondaryText" style={styles.hint}>
        Cancel on phone
      </WatchText>
    </Face>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
