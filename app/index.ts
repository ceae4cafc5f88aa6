/** The production entry: the app with the real device, and no push service. */

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './App';
import { createDevice } from './src/platform';
import { registerServiceWorker } from './src/platform/browser/serviceWorker';

registerRootComponent(createApp(createDevice()));
if (Platform.OS === 'web') registerServiceWorker();
