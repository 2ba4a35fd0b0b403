import { Platform } from 'react-native';

import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { FieldError } from '../ui/FieldError.js';
import { useOnboardingCompletion } from './useOnboardingCompletion.js';

/**
 * Google Play requires that a location disclosure can be declined. Apple requires that it has one
 * neutral button, which leads to the system's own prompt.
 */
export function PermissionButtons() {
  const completion = useOnboardingCompletion();
  const canDecline = Platform.OS !== 'ios';

  return (
    <>
      <FieldError message={getUserMessage(completion.error)} />
      <ButtonRow>
        {canDecline && (
          <Button
            label="Not now"
            variant="secondary"
            onPress={() => completion.run({ shouldRequestPermissions: false })}
          />
        )}
        <Button
          label={canDecline ? 'Allow access' : 'Continue'}
          isLoading={completion.isPending}
          onPress={() => completion.run({ shouldRequestPermissions: true })}
        />
      </ButtonRow>
    </>
  );
}
