import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../App.js';
import { DevBar } from './panel/DevBar.js';
import { DevPanel } from './panel/DevPanel.js';

/** The bar and the panel take their own part of the window, so they cover none of the app. */
export function DevApp({ session }) {
  const { isHidden, isOpen } = useStore(session.panelStore);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <SafeAreaProvider>
      <View style={[styles.pane, isLandscape && styles.row]}>
        <View style={styles.pane}>
          <App services={session.services} platform={session.platform} />
        </View>
        {!isHidden && isOpen && (
          <DevPanel session={session} style={isLandscape ? styles.sidePanel : styles.bottomPanel} />
        )}
      </View>
      {!isHidden && <DevBar session={session} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  sidePanel: { width: 360, maxWidth: '45%', borderLeftWidth: 2 },
  bottomPanel: { height: '37%', borderTopWidth: 2 },
});
