import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { FactList } from '../settings/FactList.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { FieldError } from '../ui/FieldError.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const BACKGROUND_OPTION = Platform.select({ ios: 'Always Allow', default: 'Allow all the time' });

const PERMISSION_FACTS = [
  {
    icon: 'map-marker-radius-outline',
    title: 'Precise location',
    text: 'Shows your teammates where you are, and tells them if you leave the route or stop moving.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Location in the background',
    text: `Keeps sharing your location during a trip while the app is closed or the screen is off. Choose “${BACKGROUND_OPTION}”.`,
  },
  {
    icon: 'bell-ring-outline',
    title: 'Notifications',
    text: 'Lets you hear a teammate’s SOS or an alert with the phone in your pocket.',
  },
];

export function PermissionStep({ onBack }) {
  const { device, settings } = useServices();

  const completion = useAsyncAction(async ({ shouldRequest }) => {
    if (shouldRequest) {
      await device.requestLocationPermission();
      if (device.store.getState().location.permission === 'granted') {
        await device.requestBackgroundPermission();
      }
      await device.requestNotificationPermission();
    }
    await settings.update({ isOnboarded: true });
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen
      title="Let your team find you"
      subtitle="Last step"
      onBack={onBack}
      footer={
        <>
          <FieldError message={completion.error && getUserMessage(completion.error)} />
          <ButtonRow>
            <Button
              label="Not now"
              variant="secondary"
              onPress={() => completion.run({ shouldRequest: false })}
            />
            <Button
              label="Allow access"
              isLoading={completion.isPending}
              onPress={() => completion.run({ shouldRequest: true })}
            />
          </ButtonRow>
        </>
      }
    >
      <FactList title="Your phone will ask for" facts={PERMISSION_FACTS} />
      <Text variant="metadata">
        Your position is shared only during a trip that you have joined, and that stops when you
        leave or the trip ends. You can change your choices later.
      </Text>
    </Screen>
  );
}
