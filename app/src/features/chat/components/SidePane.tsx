import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef, type KeyboardEvent, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../../components/ui';
import { themed } from '../../../core/theme';
import { isImeKeyEvent } from '../../../shared/keyboard';
import { useRestoreFocus } from '../../../shared/useRestoreFocus';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The third pane. Escape and Android's Back close it. In a browser it takes and restores the focus. */
export function SidePane({ label, onClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, useKeyboardHeight());
  const isScreenFocused = useIsFocused();
  const paneRef = useRef<ComponentRef<typeof View>>(null);

  useRestoreFocus();
  useEffect(() => {
    if (Platform.OS === 'web') paneRef.current?.focus();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused, onClose]);

  function handleKeyDown({ key, nativeEvent, currentTarget, target }: KeyboardEvent) {
    // React also bubbles events from dialogs, which render outside the pane's DOM subtree.
    const isFromPane = currentTarget.contains(target as Node);
    if (key === 'Escape' && isFromPane && !isImeKeyEvent(nativeEvent)) onClose();
  }

  const browserProps: object =
    Platform.OS === 'web' ? { tabIndex: -1, onKeyDownCapture: handleKeyDown } : {};
  return (
    <View
      ref={paneRef}
      role="complementary"
      aria-label={label}
      style={[styles.pane, { paddingTop: top, paddingBottom }]}
      {...browserProps}
    >
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pane: {
      width: '34%',
      minWidth: 340,
      maxWidth: 480,
      borderLeftWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
  }),
);
