import { Platform } from 'react-native';
import type { Device } from '../services/device';
import type * as browser from './browser';
import type * as phone from './phone';

/** Each side is loaded only where it runs: the phone's native modules throw in a browser. */
export function createDevice(): Device {
  return Platform.OS === 'web'
    ? (require('./browser') as typeof browser).createBrowser()
    : (require('./phone') as typeof phone).createPhone();
}
