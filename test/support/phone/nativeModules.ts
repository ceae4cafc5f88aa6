/** Mocks of native modules. The app's own code and its JavaScript libraries are never mocked. */
import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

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
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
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
configure({ asyncUtilTimeout: 30_000 });
// The bottom sheet triggers a Reanimated warning about dependency arrays on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  // Socket events and responses update the screen at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  Dimensions.set({ window: { width: 390, height: 800, scale: 3, fontScale: 1 } });
  mockKeychain.clear();
  await AsyncStorage.clear();
});
