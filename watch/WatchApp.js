import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlatformContext } from '../global/platformContext.js';
import { IdleFace } from './components/IdleFace.js';
import { PendingSosFace } from './components/PendingSosFace.js';
import { RefusedSosFace } from './components/RefusedSosFace.js';
import { SosFace } from './components/SosFace.js';
import { SosHoldButton } from './components/SosHoldButton.js';
import { TripFace } from './components/TripFace.js';
import { getLinkStatus } from './phoneClient.js';
import { watchColors } from './watchColors.js';

/** `platform` is { KeepAwake, vibrate }. */
export function WatchApp({ client, platform }) {
  const state = useStore(client.store);
  const { summary, pendingSos, sosRefusalMessage } = state;
  const linkStatus = getLinkStatus(state);
  const summaryProps = { summary, summaryAgeMs: state.now - state.updatedAt, linkStatus };

  function renderContent() {
    if (pendingSos) return <PendingSosFace linkStatus={linkStatus} />;
    if (summary?.ownSos) return <SosFace {...summaryProps} />;
    if (sosRefusalMessage) {
      return <RefusedSosFace message={sosRefusalMessage} onDismiss={client.dismissSosRefusal} />;
    }
    // The button is outside both faces, so that a response does not interrupt a hold.
    return (
      <>
        {summary ? <TripFace {...summaryProps} /> : <IdleFace linkStatus={linkStatus} />}
        <SosHoldButton onComplete={client.raiseSos} />
      </>
    );
  }

  return (
    <PlatformContext value={platform}>
      <View style={styles.screen}>{renderContent()}</View>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: watchColors.background },
});
