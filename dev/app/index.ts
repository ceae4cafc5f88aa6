/** The development entry: the app with the real device, and local stand-ins handed in. */

import { registerRootComponent } from 'expo';
import { createApp } from '@kairan/app/App';
import { createDevice } from '@kairan/app/src/platform';

registerRootComponent(createApp(createDevice()));
