import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { DevicePortsContext, type DevicePorts } from './src/device/ports';
import './src/i18n/setup';
import { AppShell } from './src/navigation/AppShell';
import { startApp } from './src/services/app-lifecycle';
import { queryClient } from './src/services/query-client';
import { useSignInStore } from './src/store/sign-in-store';
import { FONT_ASSETS } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  serverUrl: string;
  ports: DevicePorts;
}

export function App({ serverUrl, ports }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useSignInStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => startApp(serverUrl), [serverUrl]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DevicePortsContext value={ports}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ErrorBoundary>
            <AppShell />
          </ErrorBoundary>
        </SafeAreaProvider>
      </QueryClientProvider>
    </DevicePortsContext>
  );
}
