/** The production entry: the app with the real device, and no push service. */

import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createDevice } from './src/platform';

registerRootComponent(createApp(createDevice()));
