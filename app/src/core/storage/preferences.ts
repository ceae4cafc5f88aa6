/** Choices that belong to the device, whoever signs in on it. */

import type { Language } from '@kairan/contract';
import type { DeviceStorage } from '../../services/device';
import { openStoredMap, type StoredMap } from './storedMap';

export interface Preferences {
  language: Language | 'system';
  /** Which keys send a message from a physical keyboard. */
  sendKey: 'enter' | 'ctrlEnter';
  recentEmoji: string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  sendKey: 'enter',
  recentEmoji: [],
};

export type PreferenceMap = StoredMap<unknown>;

export async function openPreferences(
  storage: DeviceStorage,
  onLanguage: (language: Preferences['language']) => void,
): Promise<PreferenceMap> {
  const preferences = await openStoredMap<unknown>(storage, 'preference/');
  const tellLanguage = () =>
    onLanguage((preferences.get('language') ?? 'system') as Preferences['language']);
  tellLanguage();
  preferences.store.subscribe(tellLanguage);
  return preferences;
}
