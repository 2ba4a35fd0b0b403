import { OfflineMaps } from '../components/offlineMaps/OfflineMaps.js';
import { PlusGate } from '../components/plus/PlusGate.js';

export function OfflineMapsScreen({ navigation }) {
  return (
    <PlusGate>
      <OfflineMaps onBack={navigation.goBack} />
    </PlusGate>
  );
}
