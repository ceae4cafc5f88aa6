import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { usePreference } from '../../../core/session';

/** Safari reports the Enter that confirms a conversion only by this key code. */
const INPUT_METHOD_KEY_CODE = 229;

/** Keys of a physical keyboard in a browser. On a touch screen, Enter is always a new line. */
export function useComposerKeys({ send, cancel }: { send: () => void; cancel: () => void }) {
  const [sendKey] = usePreference('sendKey');
  if (Platform.OS !== 'web') return undefined;

  return (event: TextInputKeyPressEvent) => {
    const { key, keyCode, isComposing, shiftKey, altKey, ctrlKey, metaKey } =
      event.nativeEvent as unknown as KeyboardEvent;
    if (isComposing || keyCode === INPUT_METHOD_KEY_CODE) return;
    if (key === 'Escape') cancel();

    const sendsAlone =
      sendKey === 'enter' && !shiftKey && !altKey && !matchMedia('(pointer: coarse)').matches;
    if (key === 'Enter' && (ctrlKey || metaKey || sendsAlone)) {
      event.preventDefault();
      send();
    }
  };
}
