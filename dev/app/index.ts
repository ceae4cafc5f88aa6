/** The development entry: the app with the real device, and local stand-ins handed in. */

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@kairan/app/App';
import { createDevice } from '@kairan/app/src/platform';
import { createLocalPushService } from './localPushService';

const device = createDevice();
// The relay ignores the platform, so a browser registers as Android.
const push = createLocalPushService(device, Platform.OS === 'ios' ? 'ios' : 'android');

registerRootComponent(createApp({ ...device, push }));
