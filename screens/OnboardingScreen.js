import { WelcomeHeader } from '../components/onboarding/WelcomeHeader.js';
import { DeletionPendingNotice } from '../components/settings/DeletionPendingNotice.js';
import { Disclaimer } from '../components/settings/Disclaimer.js';
import { ProfileFields } from '../components/settings/ProfileFields.js';
import { useProfileForm } from '../components/settings/useProfileForm.js';
import { Button } from '../components/ui/Button.js';
import { FieldError } from '../components/ui/FieldError.js';
import { KeyboardSafeView } from '../components/ui/KeyboardSafeView.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { useServiceState } from '../global/servicesContext.js';
import { getUserMessage } from '../shared/domain/errors.js';

export function OnboardingScreen({ navigation }) {
  const form = useProfileForm({ onSaved: () => navigation.navigate('Permissions') });
  const joinCode = useServiceState('settings', (state) => state.savedJoinCode);

  return (
    <KeyboardSafeView>
      <Screen
        isFullWidth
        headerContent={<WelcomeHeader />}
        footer={
          <>
            <FieldError message={getUserMessage(form.submitError)} />
            <Button label="Continue" isLoading={form.isPending} onPress={form.submitForm} />
          </>
        }
      >
        <DeletionPendingNotice />
        {joinCode && (
          <Notice
            icon="email-open-outline"
            title="You are invited to a trip"
            message={`Choose a name, and you can join with code ${joinCode}.`}
          />
        )}
        <ProfileFields form={form} footnote={<Disclaimer />} />
      </Screen>
    </KeyboardSafeView>
  );
}
