import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { DeletionPendingNotice } from '../settings/DeletionPendingNotice.js';
import { Disclaimer } from '../settings/Disclaimer.js';
import { ProfileFields } from '../settings/ProfileFields.js';
import { useProfileForm } from '../settings/useProfileForm.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { WelcomeHeader } from './WelcomeHeader.js';

export function ProfileStep({ onSaved }) {
  const form = useProfileForm({ onSaved });
  const joinCode = useServiceState('settings', (state) => state.savedJoinCode);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        headerContent={<WelcomeHeader />}
        footer={
          <>
            <FieldError message={form.submitError && getUserMessage(form.submitError)} />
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
        <ProfileFields form={form} />
        <Disclaimer />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
