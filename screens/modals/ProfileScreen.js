import { ProfileFields } from '../../components/settings/ProfileFields.js';
import { useProfileForm } from '../../components/settings/useProfileForm.js';
import { Button } from '../../components/ui/Button.js';
import { ConfirmPanel } from '../../components/ui/ConfirmPanel.js';
import { FieldError } from '../../components/ui/FieldError.js';
import { FormScreen } from '../../components/ui/FormScreen.js';
import { useDiscardGuard } from '../../components/ui/useDiscardGuard.js';
import { getUserMessage } from '../../shared/domain/errors.js';

export function ProfileScreen({ navigation }) {
  const form = useProfileForm({ onSaved: navigation.goBack });
  const discardPanelProps = useDiscardGuard(form.isDirty && !form.isPending);

  return (
    <FormScreen
      title="Name and color"
      isFullWidth
      onClose={navigation.goBack}
      footer={
        <>
          <FieldError message={getUserMessage(form.submitError)} />
          <Button label="Save" isLoading={form.isPending} onPress={form.submitForm} />
        </>
      }
    >
      <ProfileFields form={form} />
      <ConfirmPanel {...discardPanelProps} />
    </FormScreen>
  );
}
