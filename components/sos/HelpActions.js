import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { createHelpMessage } from '../../shared/domain/alertDetails.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { FieldError } from '../ui/FieldError.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

// Mobile phones treat 112 as an emergency call whatever the country's own number is.
const EMERGENCY_NUMBER = '112';

/** Opens the dialer or a prefilled SMS; neither needs a data connection. `onOpen` runs first. */
export function HelpActions({ memberLabel, position, onOpen }) {
  const { openDialer, composeSms } = usePlatform();
  const units = useServiceState('settings', (state) => state.units);

  const callAction = useAsyncAction(() => {
    onOpen?.();
    return openDialer(EMERGENCY_NUMBER);
  });
  const smsAction = useAsyncAction(() => {
    onOpen?.();
    return composeSms(createHelpMessage({ memberLabel, position, units }));
  });

  return (
    <View style={styles.container}>
      <ButtonRow>
        <Button
          label="Call for help"
          icon="phone"
          variant="secondary"
          onPress={callAction.run}
          style={styles.button}
        />
        <Button
          label={position ? 'Text position' : 'Text for help'}
          icon="message-text"
          variant="secondary"
          onPress={smsAction.run}
          style={styles.button}
        />
      </ButtonRow>
      <FieldError message={getUserMessage(callAction.error)} />
      <FieldError message={getUserMessage(smsAction.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: { paddingHorizontal: spacing.xs },
});
