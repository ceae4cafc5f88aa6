// Hermes has no `Intl.PluralRules`, without which i18next applies English plurals to Japanese.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { PHONE_CLIENT_NAME } from '@kairan/contract';
import type { Device } from '../../services/device';
import { phoneFiles } from './files';
import { PhoneProviders } from './PhoneProviders';
import { phoneSso } from './sso';

const TOKEN_KEY = 'refresh-token';
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function onNetworkChange(listener: () => void) {
  // NetInfo also reports when first asked and whenever the signal's strength moves.
  let previous: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (previous !== undefined && previous !== network) listener();
    previous = network;
  });
}

function getPlatformName(): string {
  if (Platform.OS !== 'ios') return 'Android';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhone(): Device {
  // The default probe calls a host on the internet, which a closed network must never see.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || undefined,
    tokens: {
      mode: 'body',
      read: async () => (await SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN)) ?? undefined,
      write: (token) =>
        token
          ? SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN)
          : SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN),
      exclusively: (task) => task(),
    },
    storage: { ...AsyncStorage, watch: () => () => {} },
    presence: {
      isInFront: () => AppState.currentState === 'active',
      onFrontChange(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
      },
      onNetworkChange,
    },
    files: phoneFiles,
    sso: phoneSso,
    Providers: PhoneProviders,
    userAgent: `${PHONE_CLIENT_NAME}/1 (${getPlatformName()}; Mobile)`,
  };
}
