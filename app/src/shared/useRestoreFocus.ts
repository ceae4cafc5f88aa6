import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

function getFocusedElement(): HTMLElement | null {
  return Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null;
}

/** In a browser: if unmounting drops the focus, returns it to the element that had it at mount. */
export function useRestoreFocus(): void {
  const [previousElement] = useState(getFocusedElement);

  useEffect(() => {
    if (!previousElement) return;
    return () => {
      if (document.activeElement === document.body) previousElement.focus({ preventScroll: true });
    };
  }, [previousElement]);
}
