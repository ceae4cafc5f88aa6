import { useEffect, useRef, type ComponentRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../../core/theme';
import { isImeKeyEvent } from '../../../shared/keyboard';
import { useRestoreFocus } from '../../../shared/useRestoreFocus';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The third pane. In a browser it takes the focus, closes on Escape, and then restores the focus. */
export function SidePane({ label, onClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paneRef = useRef<ComponentRef<typeof View>>(null);

  useRestoreFocus();
  useEffect(() => {
    if (Platform.OS === 'web') paneRef.current?.focus();
  }, []);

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
      style={[styles.pane, { paddingTop: top, paddingBottom: bottom }]}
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
