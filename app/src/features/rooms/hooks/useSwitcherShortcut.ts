import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { isImeKeyEvent } from '../../../shared/keyboard';

/** Calls `onShortcut` on Ctrl+K or Cmd+K in a browser. */
export function useSwitcherShortcut(onShortcut: () => void): void {
  const handleShortcut = useEffectEvent(onShortcut);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleKeyDown(event: KeyboardEvent) {
      const { key, ctrlKey, metaKey, shiftKey, altKey } = event;
      // Japanese IMEs bind Ctrl+K during composition.
      if (!(ctrlKey || metaKey) || shiftKey || altKey || isImeKeyEvent(event)) return;
      if (key.toLowerCase() !== 'k') return;
      event.preventDefault();
      handleShortcut();
    }
    // The capture phase is required because TextInput stops the propagation of key events.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
