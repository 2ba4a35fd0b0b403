import sample from 'lodash/sample.js';

import { profileSchema } from '../../functions/contract/schemas.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { memberColors } from '../../global/theme.js';
import { useForm } from '../ui/useForm.js';

export function useProfileForm({ onSaved }) {
  const services = useServices();
  const profile = useServiceState('settings', (state) => state.profile);

  return useForm({
    schema: profileSchema,
    getInitialValues: () => ({
      displayName: profile?.displayName ?? '',
      // A random default keeps members apart when nobody chooses a color.
      color: profile?.color ?? sample(memberColors).value,
    }),
    async onSubmit(values) {
      await services.profile.saveProfile(values);
      onSaved();
    },
  });
}
