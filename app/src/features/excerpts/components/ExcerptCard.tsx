/** A message shown outside its room, in Read later and in search results. */

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExternal, type Message } from '@kairan/contract';
import { Card, Tag, Text, Touchable } from '../../../components/ui';
import { usePersonName, useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { useDates } from '../../../i18n/useDates';
import { RoomEmblem } from '../../rooms';

interface Props {
  message: Pick<Message, 'roomId' | 'seq' | 'senderId' | 'createdAt'>;
  /** A control rendered beside the link, so that it is focusable separately. */
  action?: ReactNode;
  /** Set during a swipe, because the release of a mouse drag also emits a press. */
  isPressIgnored?: boolean;
  children: ReactNode;
}

export function ExcerptCard({ message, action, isPressIgnored, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roomId, seq } = message;
  const room = useJoinedRoom(roomId);
  const roomTitle = useRoomTitle(room);
  const senderName = usePersonName(message.senderId);
  const sentAt = useDates().exact(message.createdAt);

  function openMessage() {
    if (!isPressIgnored) navigation.dispatch(StackActions.push('Room', { roomId, seq }));
  }

  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={openMessage} style={styles.link}>
        <View style={[styles.header, Boolean(action) && styles.headerWithAction]}>
          {room && <RoomEmblem room={room} size={36} />}
          <View style={styles.labels}>
            <View style={styles.labelRow}>
              <Text variant="detail" bold numberOfLines={1} style={styles.truncated}>
                {roomTitle}
              </Text>
              {room && isExternal(room) && <Tag label={t('common.external')} />}
            </View>
            <View style={styles.labelRow}>
              <Text variant="small" tone="inkSecond" numberOfLines={1} style={styles.truncated}>
                {senderName}
              </Text>
              <Text variant="caption" tone="inkSecond" style={styles.time}>
                {sentAt}
              </Text>
            </View>
          </View>
        </View>
        {children}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 5 },
  link: { padding: 14, gap: 8, borderRadius: 16, outlineOffset: -2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headerWithAction: { paddingRight: 40 },
  labels: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  truncated: { flexShrink: 1 },
  time: { flexShrink: 0 },
  action: { position: 'absolute', top: 8, right: 6 },
});
