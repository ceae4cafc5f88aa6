/** The providers, around the navigation. An entry point says which device they run on. */

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ToastHost } from './src/components/ui';
import { SessionProvider } from './src/core/session';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Device } from './src/services/device';

export function createApp(device: Device) {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <SessionProvider device={device}>
              <ToastHost>
                <DialogHost>
                  <AppNavigation onReady={SplashScreen.hide} />
                </DialogHost>
              </ToastHost>
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
