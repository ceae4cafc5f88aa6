/** What the operating system reports to the app. */
import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 800 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1194, height: 834 },
};

export function setWindowSize(size: { width: number; height: number }) {
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
}

export function setLaunchUrl(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
}

function emitEvent(name: string, payload?: unknown) {
  return act(() => void DeviceEventEmitter.emit(name, payload));
}

export const openLink = (url: string) => emitEvent('url', { url });

export const pressAndroidBack = () => emitEvent('hardwareBackPress');

/** nativeModules.ts replaces `useKeyboardState` with a zustand store. */
export const setKeyboardHeight = (height: number) => useKeyboardState.setState({ height });
