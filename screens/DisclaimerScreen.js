import { LIMIT_FACTS } from '../components/settings/aboutFacts.js';
import { Disclaimer } from '../components/settings/Disclaimer.js';
import { Columns } from '../components/ui/Columns.js';
import { FactList } from '../components/ui/FactList.js';
import { Screen } from '../components/ui/Screen.js';

export function DisclaimerScreen({ navigation }) {
  return (
    <Screen title="Safety disclaimer" onBack={navigation.goBack} isFullWidth>
      <Columns
        first={<Disclaimer variant="label" />}
        second={<FactList title="Know the limits" facts={LIMIT_FACTS} />}
      />
    </Screen>
  );
}
