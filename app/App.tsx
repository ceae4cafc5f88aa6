/** The providers, around the navigation. An entry point says which device they run on. */

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Fragment } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ToastHost } from './src/components/ui';
import { SessionProvider } from './src/core/session';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Device } from './src/services/device';

export function createApp(device: Device) {
  void SplashScreen.preventAutoHideAsync();
  const { Providers = Fragment } = device;

  return function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Providers>
          <StatusBar style="auto" />
          <SessionProvider device={device}>
            <ToastHost>
              <DialogHost>
                <AppNavigation onReady={SplashScreen.hide} />
              </DialogHost>
            </ToastHost>
          </SessionProvider>
        </Providers>
      </SafeAreaProvider>
    );
  };
}
