import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { SectionList, StyleSheet, View } from 'react-native';

import { ALERT_TYPES } from '../../functions/contract/schemas.js';
import { layouts, spacing } from '../../global/theme.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { Section } from '../ui/Section.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { AlertCard } from './AlertCard.js';

function getSections(alerts) {
  const [openAlerts, resolvedAlerts] = partition(alerts, isOpenAlert);
  return [
    { key: 'Active', data: sortBy(openAlerts, ({ type }) => ALERT_TYPES.indexOf(type)) },
    { key: 'Resolved', data: resolvedAlerts },
  ].filter((section) => section.data.length > 0);
}

/** Only an alert of `currentTripId` can be shown on the map. `listProps` go to the SectionList. */
export function AlertList({ alerts, currentTripId, ...listProps }) {
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset() + spacing.lg;

  function renderAlert({ item: alert }) {
    const showOnMap = () => navigation.navigate('Live', { alertId: alert.id });
    return (
      <View style={styles.item}>
        <AlertCard alert={alert} onPress={alert.tripId === currentTripId ? showOnMap : undefined} />
      </View>
    );
  }

  return (
    <SectionList
      sections={getSections(alerts)}
      renderItem={renderAlert}
      renderSectionHeader={({ section }) => <Section title={section.key} style={styles.title} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, layouts.readableColumn, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  title: { marginVertical: spacing.sm },
  item: { marginBottom: spacing.sm },
});
