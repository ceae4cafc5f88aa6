import { createContext, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/**
 * The long-press handler of the enclosing message. Only the innermost pressable receives a touch,
 * so each link or button inside a message passes this as its own `onLongPress`.
 */
export const LongPressContext = createContext<((event: GestureResponderEvent) => void) | undefined>(
  undefined,
);

/**
 * A browser can dispatch `click` when a long press ends, which would activate whatever the press
 * opened under the finger. `touchHandlers`, on the pressable or an ancestor, cancels that click.
 */
export function useLongPress(handleLongPress: (event: GestureResponderEvent) => void) {
  const hasLongPressed = useRef(false);
  return {
    onLongPress: (event: GestureResponderEvent) => {
      hasLongPressed.current = true;
      handleLongPress(event);
    },
    touchHandlers: {
      onTouchStart: () => {
        hasLongPressed.current = false;
      },
      onTouchEnd: (event: GestureResponderEvent) => {
        if (hasLongPressed.current && event.cancelable) event.preventDefault();
      },
    },
  };
}
