import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { usePreference } from '../../../core/session';
import { hasPhysicalKeyboard, isImeKeyEvent } from '../../../shared/keyboard';

interface KeyHandlers {
  send: () => void;
  cancel: () => void;
  /** Runs first, and returns whether it consumed `key`. */
  interceptKey: (key: string) => boolean;
}

/** Keys of a physical keyboard in a browser. On a touch screen, Enter is always a new line. */
export function useComposerKeys({ send, cancel, interceptKey }: KeyHandlers) {
  const [sendKey] = usePreference('sendKey');
  if (Platform.OS !== 'web') return undefined;

  return (event: TextInputKeyPressEvent) => {
    const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
    if (isImeKeyEvent(keyEvent)) return;
    const { key, shiftKey, altKey, ctrlKey, metaKey } = keyEvent;
    if (!shiftKey && interceptKey(key)) return event.preventDefault();
    if (key === 'Escape') cancel();
    const sendsWithoutModifier =
      sendKey === 'enter' && !shiftKey && !altKey && hasPhysicalKeyboard();
    if (key === 'Enter' && (ctrlKey || metaKey || sendsWithoutModifier)) {
      event.preventDefault();
      send();
    }
  };
}
