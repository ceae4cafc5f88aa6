/** Opens a message's menu by long press, right click, or a button for pointer, keyboard and screen reader. */

import { impactAsync } from 'expo-haptics';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { EllipsisIcon, IconButton, type Anchor } from '../../../components/ui';
import { COLUMN_WIDTH, TOUCH_TARGET } from '../../../core/theme';
import { LongPressContext, useLongPress } from '../../../shared/longPress';
import { useIsScreenReaderEnabled } from '../hooks/useIsScreenReaderEnabled';

interface Props {
  mirrored: boolean;
  onMenu?: (anchor?: Anchor) => void;
  children: ReactNode;
}

export function MenuTarget({ mirrored, onMenu, children }: Props) {
  const { t } = useTranslation();
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  // VoiceOver and TalkBack skip a transparent view.
  const isButtonVisible = useIsScreenReaderEnabled() || isHovered || hasFocus;

  const { onLongPress, touchHandlers } = useLongPress(({ nativeEvent }) => {
    if (Platform.OS !== 'web') void impactAsync();
    onMenu?.({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  });

  function onContextMenu(event: MouseEvent) {
    // A link or selected text is better served by the browser's own menu.
    if ((event.target as Element).closest('a') || getSelection()?.toString()) return;
    event.preventDefault();
    onMenu?.({ x: event.clientX, y: event.clientY });
  }

  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.line, mirrored && styles.mirrored]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.target}
        {...(onMenu && { onLongPress, onContextMenu, ...touchHandlers })}
      >
        <LongPressContext value={onMenu && onLongPress}>{children}</LongPressContext>
      </Pressable>
      <View
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.button, !isButtonVisible && styles.transparent]}
      >
        {onMenu && <IconButton icon={EllipsisIcon} label={t('chat.actions')} onPress={onMenu} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  target: { flexShrink: 1, maxWidth: COLUMN_WIDTH, cursor: 'auto' },
  button: { width: TOUCH_TARGET, marginVertical: -4 },
  // On a phone, a tap beside a message dismisses the keyboard and must not open the menu.
  transparent: { opacity: 0, pointerEvents: Platform.OS === 'web' ? 'auto' : 'none' },
});
