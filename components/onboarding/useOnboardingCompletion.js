import { useServices } from '../../global/servicesContext.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** Returns the action that ends onboarding. A denied or failed request does not prevent that. */
export function useOnboardingCompletion() {
  const { device, settings } = useServices();

  async function requestPermissions() {
    await device.requestLocationPermission();
    if (device.store.getState().location.permission === 'granted') {
      await device.requestBackgroundPermission();
    }
    await device.requestNotificationPermission();
  }

  return useAsyncAction(async ({ shouldRequestPermissions }) => {
    if (shouldRequestPermissions) await requestPermissions().catch(console.warn);
    await settings.update({ isOnboarded: true });
  });
}
