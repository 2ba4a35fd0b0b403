import { LockedMaps } from '../components/offlineMaps/LockedMaps.js';
import { OfflineMaps } from '../components/offlineMaps/OfflineMaps.js';
import { PlusGate } from '../components/plus/PlusGate.js';
import { useServiceState } from '../global/servicesContext.js';

export function OfflineMapsScreen({ navigation }) {
  const isPaid = useServiceState('entitlement', (state) => state.isPaid);
  const hasPackages = useServiceState('mapPackages', (state) => state.packages.length > 0);

  // After a lapse, deleting packages to free up storage must not need a purchase.
  if (hasPackages && !isPaid) {
    return (
      <LockedMaps onUnlock={() => navigation.navigate('Paywall')} onBack={navigation.goBack} />
    );
  }

  return (
    <PlusGate>
      <OfflineMaps onBack={navigation.goBack} />
    </PlusGate>
  );
}
