import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, spacing } from '../../global/theme.js';
import { WatchPreview } from '../watch/WatchPreview.js';
import { NotificationList } from './NotificationList.js';
import { PanelButton } from './PanelButton.js';
import { PhoneControls } from './PhoneControls.js';
import { StoreControls } from './StoreControls.js';
import { TripControls } from './TripControls.js';

const TAB_NAMES = ['Trip', 'Phone', 'Inbox', 'Store', 'Watch'];

export function DevPanel({ session, style }) {
  const tabName = useStore(session.panelStore, (state) => state.tabName);

  return (
    <SafeAreaView
      role="region"
      aria-label="Dev panel"
      edges={['right']}
      style={[styles.panel, style]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => (
          <PanelButton
            key={name}
            role="tab"
            aria-selected={name === tabName}
            label={name}
            isSelected={name === tabName}
            onPress={() => session.panelStore.setState({ tabName: name })}
            style={styles.tab}
          />
        ))}
      </View>
      <ScrollView key={tabName}>
        {tabName === 'Trip' && <TripControls session={session} />}
        {tabName === 'Phone' && <PhoneControls session={session} />}
        {tabName === 'Inbox' && <NotificationList session={session} />}
        {tabName === 'Store' && (
          <StoreControls billing={session.billing} entitlement={session.services.entitlement} />
        )}
        {tabName === 'Watch' && <WatchPreview link={session.watchLink} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { borderColor: colors.text, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.mutedSurface,
  },
  tab: { flex: 1, paddingHorizontal: 0 },
});
