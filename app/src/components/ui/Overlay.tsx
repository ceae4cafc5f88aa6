/** A layer above the whole app that holds the focus, and closes on Escape or Android's Back. */

import { use, useEffect, useState, type ReactNode } from 'react';
import {
  AppState,
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { themed } from '../../core/theme';
import { GestureRootView, KeyboardHeightContext, useKeyboardHeight } from './platformViews';
import { ToastElementContext } from './Toast';

interface Props {
  label: string;
  isDimmed?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Android shows no keyboard for an input that is focused before a modal's window has closed. */
function refocusInputOnWindowFocus() {
  const subscription = AppState.addEventListener('focus', () => {
    subscription.remove();
    const input = TextInput.State.currentlyFocusedInput();
    input?.blur();
    input?.focus();
  });
}

export function Overlay({ label, isDimmed = true, onClose, children }: Props) {
  const styles = useStyles();
  const toastElement = use(ToastElementContext);
  const keyboardHeight = useKeyboardHeight();
  // Until an input in `children` is focused, `keyboardHeight` is that of a closing keyboard.
  const [hasReceivedFocus, setHasReceivedFocus] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    return Platform.OS === 'android' ? refocusInputOnWindowFocus : undefined;
  }, []);

  const layer = (
    <GestureRootView
      style={styles.layer}
      onAccessibilityEscape={onClose}
      onFocus={() => setHasReceivedFocus(true)}
    >
      <KeyboardHeightContext value={hasReceivedFocus ? keyboardHeight : 0}>
        {children}
      </KeyboardHeightContext>
      {/* On a phone, this layer is a native window above the view that shows toasts. */}
      {Platform.OS !== 'web' && toastElement}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.backdrop, isDimmed && styles.dimmed]}
      />
    </GestureRootView>
  );
  // iOS cannot present a dialog or a picker while a modal is still closing.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{layer}</FullWindowOverlay>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    layer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    // Last in order, so that the first focus goes to the content, and yet drawn behind it.
    backdrop: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
    dimmed: { backgroundColor: colors.backdrop },
  }),
);
