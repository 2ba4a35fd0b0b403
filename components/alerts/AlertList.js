import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { SectionList, StyleSheet, View } from 'react-native';

import { layouts, spacing } from '../../global/theme.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { AlertCard } from './AlertCard.js';
import { sortBySeverity } from './sortBySeverity.js';

/** Returns the sections of each column. A wide window gives each section a column of its own. */
function getColumns(alerts, isWide) {
  const [openAlerts, resolvedAlerts] = partition(alerts, isOpenAlert);
  const sections = [
    { key: 'Active', data: sortBySeverity(openAlerts) },
    { key: 'Resolved', data: resolvedAlerts },
  ];
  if (isWide && alerts.length > 0) return sections.map((section) => [section]);
  return [sections.filter((section) => section.data.length > 0)];
}

/** Only an alert of `currentTripId` can be shown on the map. */
export function AlertList({ alerts, currentTripId, header, emptyState }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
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
    <View style={styles.columns}>
      {getColumns(alerts, isWide).map((sections, columnIndex) => (
        <SectionList
          key={columnIndex}
          sections={sections}
          renderItem={renderAlert}
          renderSectionHeader={({ section }) => (
            <Section title={section.key} style={styles.title} />
          )}
          renderSectionFooter={({ section }) =>
            section.data.length === 0 ? <Text color="secondaryText">None</Text> : null
          }
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={columnIndex === 0 ? header : null}
          ListEmptyComponent={emptyState}
          style={styles.column}
          contentContainerStyle={[styles.content, layouts.readableColumn, { paddingBottom }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  title: { marginVertical: spacing.sm },
  item: { marginBottom: spacing.sm },
});
