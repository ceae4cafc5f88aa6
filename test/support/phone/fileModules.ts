/** Mocks of the native modules that handle files. Import this before the app. */
import { WritableStream } from 'node:stream/web';
import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

globalThis.expo.modules.FileDrop = {};

// As on a phone, React Native's FormData holds the parts and Expo's encoder builds the body.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
globalThis.FormData = installFormDataPatch(NativeFormData);
globalThis.fetch = async (url, init) => {
  if (!(init?.body instanceof FormData)) return globalThis.host.fetch(url, init);
  const { body, boundary } = await convertFormDataAsync(init.body);
  const headers = { ...init.headers, 'content-type': `multipart/form-data; boundary=${boundary}` };
  return globalThis.host.fetch(url, { ...init, headers, body });
};

// Responses come from Node's fetch, whose bodies cannot be piped to Expo's stream polyfill.
globalThis.WritableStream = WritableStream;

/** Writes to expo-file-system's own in-memory mock, and returns the file's URI. */
export function writeCacheFile(name: string, content: Uint8Array): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.writeSync(new Uint8Array(content));
  return file.uri;
}
