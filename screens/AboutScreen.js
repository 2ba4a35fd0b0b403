import Constants from 'expo-constants';

import { MAP_CREDITS, RETENTION_FACTS, SHARING_FACTS } from '../components/settings/aboutFacts.js';
import { Columns } from '../components/ui/Columns.js';
import { FactList } from '../components/ui/FactList.js';
import { Screen } from '../components/ui/Screen.js';

export function AboutScreen({ navigation }) {
  return (
    <Screen
      title="About Trailkin"
      subtitle={`Version ${Constants.expoConfig.version}`}
      onBack={navigation.goBack}
      isFullWidth
    >
      <Columns
        first={<FactList title="Who sees what" facts={SHARING_FACTS} />}
        second={
          <>
            <FactList title="How long it is kept" facts={RETENTION_FACTS} />
            <FactList title="Map credits" facts={MAP_CREDITS} />
          </>
        }
      />
    </Screen>
  );
}
