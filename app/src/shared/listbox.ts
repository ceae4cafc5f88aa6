/** A list of options that is navigated while the focus stays in a text input. */

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { ARROW_KEY_OFFSETS } from './keyboard';

// "listbox" exists only in the DOM, so React Native's `Role` type omits it.
export const LISTBOX_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as 'list';

/** The option that `key` moves to, wrapping at both ends. Undefined unless `key` is an arrow key. */
export function getAdjacentOption<Option>(options: Option[], activeOption: Option, key: string) {
  const offset = ARROW_KEY_OFFSETS[key];
  if (!offset) return undefined;
  return options.at((options.indexOf(activeOption) + offset) % options.length);
}

/** Scrolls the element `elementId` into view when `isActive` becomes true. Browsers only. */
export function useScrollIntoView(elementId: string, isActive: boolean): void {
  useEffect(() => {
    if (isActive) document.getElementById(elementId)?.scrollIntoView({ block: 'nearest' });
  }, [isActive, elementId]);
}
