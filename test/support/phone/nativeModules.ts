/** Mocks of native modules. The app's own code and its JavaScript libraries are never mocked. */
import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Linking } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { setKeyboardHeight, setLaunchUrl, setWindowSize, WINDOW_SIZES } from './systemEvents';

const INTL_CLASSES_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  const clearInitialURL = () => getLinkingURL.mockReturnValue(null);
  return { ...jest.requireActual('expo-linking'), getLinkingURL, clearInitialURL };
});
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.requireActual('zustand').create(() => ({ height: 0 })),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// Expo's fetch is a native module, so requests reach the server through Node's.
globalThis.fetch = globalThis.host.fetch;
for (const className of INTL_CLASSES_MISSING_IN_HERMES) delete Intl[className];
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
configure({ asyncUtilTimeout: 90_000 });
// The bottom sheet triggers a Reanimated warning about dependency arrays on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  // Socket events and responses update the screen at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  setWindowSize(WINDOW_SIZES.phone);
  setKeyboardHeight(0);
  setLaunchUrl(null);
  mockKeychain.clear();
  await AsyncStorage.clear();
});
