import { StyleSheet } from 'react-native';

import { AlertCount } from './AlertCount.js';
import { Face } from './Face.js';
import { NearestTeammate } from './NearestTeammate.js';
import { SummaryAge } from './SummaryAge.js';
import { WatchText } from './WatchText.js';

export function TripFace({ summary, summaryAgeMs, linkStatus }) {
  return (
    <Face>
      <SummaryAge summaryAgeMs={summaryAgeMs} linkStatus={linkStatus} />
      <WatchText role="heading" color="brand" numberOfLines={1} style={styles.tripName}>
        {summary.tripName}
      </WatchText>
      <NearestTeammate summary={summary} summaryAgeMs={summaryAgeMs} linkStatus={linkStatus} />
      <AlertCount summary={summary} linkStatus={linkStatus} />
    </Face>
  );
}

const styles = StyleSheet.create({
  tripName: { maxWidth: '80%' },
});
