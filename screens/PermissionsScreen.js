import { PERMISSION_FACTS } from '../components/onboarding/permissionFacts.js';
import { useOnboardingCompletion } from '../components/onboarding/useOnboardingCompletion.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Columns } from '../components/ui/Columns.js';
import { FactList } from '../components/ui/FactList.js';
import { FieldError } from '../components/ui/FieldError.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { getUserMessage } from '../shared/domain/errors.js';

export function PermissionsScreen({ navigation }) {
  const completion = useOnboardingCompletion();

  return (
    <Screen
      title="Let your team find you"
      subtitle="Last step"
      onBack={navigation.goBack}
      isFullWidth
      footer={
        <>
          <FieldError message={completion.error && getUserMessage(completion.error)} />
          <ButtonRow>
            <Button
              label="Not now"
              variant="secondary"
              onPress={() => completion.run({ shouldRequestPermissions: false })}
            />
            <Button
              label="Allow access"
              isLoading={completion.isPending}
              onPress={() => completion.run({ shouldRequestPermissions: true })}
            />
          </ButtonRow>
        </>
      }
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
