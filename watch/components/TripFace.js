import { StyleSheet } from 'react-native';

import { AlertStatus } from './AlertStatus.js';
import { Face } from './Face.js';
import { SummaryAge } from './SummaryAge.js';
import { TeammateDistance } from './TeammateDistance.js';
import { WatchText } from './WatchText.js';

/** During a teammate's SOS, the distance to anyone but its sender would be misread as theirs. */
function getContent({ alerts: [firstAlert], tripName, nearestTeammate, sosSender }) {
  return firstAlert?.isSos
    ? {
        title: firstAlert.title,
        color: 'danger',
        teammate: sosSender,
        missingText: 'No position known',
      }
    : {
        title: tripName,
        color: 'brand',
        teammate: nearestTeammate,
        missingText: 'No teammate position',
      };
}

export function TripFace({ summary, summaryAgeMs, linkStatus }) {
  const { title, color, teammate, missingText } = getContent(summary);

  return (
    <Face>
      <SummaryAge summaryAgeMs={summaryAgeMs} linkStatus={linkStatus} />
      <WatchText role="heading" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </WatchText>
      <TeammateDistance
        teammate={teammate}
        missingText={summary.hasOwnPosition ? missingText : 'Phone has no position'}
        summaryAgeMs={summaryAgeMs}
        linkStatus={linkStatus}
      />
      <AlertStatus summary={summary} linkStatus={linkStatus} />
    </Face>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '77%' },
});
