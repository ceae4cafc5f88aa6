/** A layer above the whole app that holds the focus, and closes on Escape or Android's Back. */

import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { themed } from '../../core/theme';
import { GestureRootView } from './platformViews';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, onClose, children }: Props) {
  const styles = useStyles();
  const layer = (
    <GestureRootView style={styles.layer} onAccessibilityEscape={onClose}>
      {children}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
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
    backdrop: {
      position: 'absolute',
      inset: 0,
      zIndex: -1,
      backgroundColor: colors.backdrop,
      cursor: 'auto',
    },
  }),
);
