import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/status/ErrorBoundary.js';
import { useAppFonts } from './components/ui/useAppFonts.js';
import { PlatformContext } from './global/platformContext.js';
import { ServicesContext } from './global/servicesContext.js';
import { RootNavigator } from './routes/RootNavigator.js';
import { LaunchScreen } from './screens/LaunchScreen.js';

SplashScreen.preventAutoHideAsync();

export function App({ services, platform }) {
  const areFontsSettled = useAppFonts();
  const status = useStore(services.app.store, (state) => state.status);

  useEffect(() => {
    services.start();
  }, [services]);

  useEffect(() => {
    if (areFontsSettled && status !== 'loading') SplashScreen.hide();
  }, [areFontsSettled, status]);

  if (!areFontsSettled) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PlatformContext value={platform}>
            {status === 'ready' ? (
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            ) : (
              <LaunchScreen hasFailed={status === 'failed'} onRetry={services.start} />
            )}
          </PlatformContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
