import { HistoryList } from '../components/history/HistoryList.js';
import { PlusGate } from '../components/plus/PlusGate.js';
import { Screen } from '../components/ui/Screen.js';

export function HistoryScreen({ navigation }) {
  return (
    <PlusGate>
      <Screen
        title="History"
        subtitle="Kept on this phone"
        onBack={navigation.goBack}
        isScrollable={false}
      >
        <HistoryList onOpenTrip={(tripId) => navigation.navigate('Replay', { tripId })} />
      </Screen>
    </PlusGate>
  );
}
