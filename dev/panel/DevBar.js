import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, spacing } from '../../global/theme.js';
import { PanelButton } from './PanelButton.js';
import { showToast, toastStore } from './toast.js';

export function DevBar({ session: { services, scenarios, panelStore } }) {
  const isOpen = useStore(panelStore, (state) => state.isOpen);
  const toast = useStore(toastStore, (state) => state.toast);
  const isOnboarded = useStore(services.settings.store, (state) => state.isOnboarded);
  const currentTripId = useStore(services.trips.store, (state) => state.currentTripId);

  async function startSampleTrip() {
    await scenarios.startSampleTrip();
    showToast({ title: 'The sample trip is under way', body: 'Open the Live tab' });
  }

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <PanelButton
        label={isOpen ? 'Close panel' : 'Dev panel'}
        aria-expanded={isOpen}
        onPress={() => panelStore.setState({ isOpen: !isOpen })}
      />
      <View role="status" style={styles.toast}>
        <Text numberOfLines={1} style={styles.toastTitle}>
          {toast?.title}
        </Text>
        <Text numberOfLines={2} style={styles.toastBody}>
          {toast?.body}
        </Text>
      </View>
      {isOnboarded && !currentTripId && (
        <PanelButton label="Start sample trip" onPress={startSampleTrip} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs, backgroundColor: colors.text },
  toast: { flex: 1, justifyContent: 'center' },
  toastTitle: { color: colors.onBrand, fontSize: 12, lineHeight: 14, fontWeight: '700' },
  toastBody: { color: colors.onBrandSecondary, fontSize: 12, lineHeight: 14 },
});
