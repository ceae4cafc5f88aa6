import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

/**
 * The long-press handler of the enclosing message. Only the innermost pressable receives a touch,
 * so each link or button inside a message passes this as its own `onLongPress`.
 */
export const LongPressContext = createContext<((event: GestureResponderEvent) => void) | undefined>(
  undefined,
);
