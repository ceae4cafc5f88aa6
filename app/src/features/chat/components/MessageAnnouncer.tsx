import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import type { Room } from '@kairan/contract';
import { Text } from '../../../components/ui';
import { summaryOf, usePersonName } from '../../../core/naming';
import { useAccount } from '../../../core/session';

/** Announces to screen readers each message from another member that arrives in the open room. */
export function MessageAnnouncer({ room: { lastMessage, lastSeq } }: { room: Room }) {
  const { t } = useTranslation();
  const { myId } = useAccount();
  const isScreenFocused = useIsFocused();
  const [initialSeq] = useState(lastSeq);
  const name = usePersonName(lastMessage?.senderId);
  const isIncoming = lastMessage && lastSeq > initialSeq && lastMessage.senderId !== myId;
  const announcement =
    isIncoming && name
      ? t('chat.newMessageFrom', { name, summary: summaryOf(t, lastMessage) })
      : '';

  useEffect(() => {
    if (announcement && isScreenFocused) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, isScreenFocused]);

  // `announceForAccessibility` does nothing in a browser, which needs a live region.
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="log" style={styles.visuallyHidden}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    userSelect: 'none',
  },
});
