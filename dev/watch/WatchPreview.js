import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../global/theme.js';
import { random } from '../../shared/device/random.js';
import { deviceClock } from '../../watch/deviceClock.js';
import { createPhoneClient } from '../../watch/phoneClient.js';
import { WatchApp } from '../../watch/WatchApp.js';
import { ChoiceRow } from '../panel/ChoiceRow.js';
import { PanelSection } from '../panel/PanelSection.js';
import { PanelText } from '../panel/PanelText.js';
import { createFakeAppState } from '../standIns/appState.js';
import { createFakeSecureStore } from '../standIns/secureStore.js';

const DIAMETER_OPTIONS = [192, 227].map((value) => ({ value, label: `${value} dp` }));
const RANGE_OPTIONS = [
  { value: true, label: 'In range' },
  { value: false, label: 'Out of range' },
];

/** Runs the watch app in a round mask, connected to `link` from `createFakeWatchLink`. */
export function WatchPreview({ link }) {
  const isInRange = useStore(link.store, (state) => state.isInRange);
  const [diameterDp, setDiameterDp] = useState(192);
  const [lastVibration, setLastVibration] = useState('none');
  const [client] = useState(() =>
    createPhoneClient({
      link: link.watchEnd,
      clock: deviceClock,
      appState: createFakeAppState(),
      secureStore: createFakeSecureStore(),
      random,
      vibrate: setLastVibration,
    }),
  );
  const [platform] = useState({ KeepAwake: () => null, vibrate: setLastVibration });

  useEffect(() => client.start(), [client]);

  return (
    <PanelSection title="Watch">
      <View role="region" aria-label="Watch screen" style={styles.bezel}>
        <View style={[styles.mask, { width: diameterDp, height: diameterDp }]}>
          <WatchApp client={client} platform={platform} />
        </View>
      </View>
      <PanelText>Last vibration: {lastVibration}</PanelText>
      <ChoiceRow
        label="Link to phone"
        value={isInRange}
        options={RANGE_OPTIONS}
        onChange={link.setIsInRange}
      />
      <ChoiceRow
        label="Diameter"
        value={diameterDp}
        options={DIAMETER_OPTIONS}
        onChange={setDiameterDp}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    padding: 4,
    borderRadius: '50%',
    backgroundColor: colors.secondaryText,
  },
  mask: { borderRadius: '50%', overflow: 'hidden' },
});
