import { Platform } from 'react-native';

/** Safari reports the Enter that confirms an IME conversion only by this `keyCode`. */
const IME_KEY_CODE = 229;

export const ARROW_KEY_OFFSETS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export function isImeKeyEvent({ isComposing, keyCode }: KeyboardEvent): boolean {
  return isComposing || keyCode === IME_KEY_CODE;
}

/** True in a browser whose primary pointer is not a touch screen. */
export function hasPhysicalKeyboard(): boolean {
  return Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;
}
