import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useRestoreFocus } from '../shared/useRestoreFocus';

function moveFocusInto(screen: HTMLElement): void {
  if (screen.contains(document.activeElement)) return;
  const target = screen.querySelector('h1') ?? screen;
  target.tabIndex = -1;
  target.focus({ preventScroll: true });
}

/**
 * Moves a browser's focus into a screen when it opens, and back to the control that opened it when
 * it closes. On phones the native stack does both.
 */
export function ScreenFocus({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isTopScreen = useIsFocused();
  const screenRef = useRef<ComponentRef<typeof View>>(null);
  const hasOpened = useRef(false);
  useRestoreFocus();

  useEffect(() => {
    if (Platform.OS !== 'web' || !isTopScreen) return;
    // On a return, `useRestoreFocus` of the closed screen has usually set the focus already.
    const needsFocus = hasOpened.current
      ? document.activeElement === document.body
      : navigation.canGoBack();
    hasOpened.current = true;
    if (needsFocus) moveFocusInto(screenRef.current as unknown as HTMLElement);
  }, [isTopScreen, navigation]);

  return (
    <View ref={screenRef} style={styles.screen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
