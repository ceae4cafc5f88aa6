import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { usePreference } from '../../../core/session';
import { hasPhysicalKeyboard, isImeKeyEvent } from '../../../shared/keyboard';

/** Keys of a physical keyboard in a browser. On a touch screen, Enter is always a new line. */
export function useComposerKeys({ send, cancel }: { send: () => void; cancel: () => void }) {
  const [sendKey] = usePreference('sendKey');
  if (Platform.OS !== 'web') return undefined;

  return (event: TextInputKeyPressEvent) => {
    const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
    if (isImeKeyEvent(keyEvent)) return;
    const { key, shiftKey, altKey, ctrlKey, metaKey } = keyEvent;
    if (key === 'Escape') cancel();
    const sendsWithoutModifier =
      sendKey === 'enter' && !shiftKey && !altKey && hasPhysicalKeyboard();
    if (key === 'Enter' && (ctrlKey || metaKey || sendsWithoutModifier)) {
      event.preventDefault();
      send();
    }
  };
}
