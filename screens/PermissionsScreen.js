import { PermissionButtons } from '../components/onboarding/PermissionButtons.js';
import { PERMISSION_FACTS } from '../components/onboarding/permissionFacts.js';
import { Columns } from '../components/ui/Columns.js';
import { FactList } from '../components/ui/FactList.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';

export function PermissionsScreen({ navigation }) {
  return (
    <Screen
      title="Let your team find you"
      subtitle="Last step"
      onBack={navigation.goBack}
      isFullWidth
      footer={<PermissionButtons />}
    >
      <Columns
        first={<FactList title="Your phone will ask for" facts={PERMISSION_FACTS} />}
        second={
          <Notice
            icon="shield-lock-outline"
            title="Only during a trip"
            message="Sharing stops when you leave or the trip ends. You can change your choices later."
          />
        }
      />
    </Screen>
  );
}
