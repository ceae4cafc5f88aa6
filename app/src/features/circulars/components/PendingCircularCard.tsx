import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircularMessage } from '@kairan/contract';

import {
  Card,
  ChevronRightIcon,
  Notice,
  PaperclipIcon,
  Text,
  Touchable,
} from '../../../components/ui';
import { usePersonName, useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { TOUCH_TARGET, useColors } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';
import { joinDetails } from '../../../shared/joinDetails';
import { MentionText } from '../../mentions';
import { RoomEmblem } from '../../rooms';
import { useCircularAnswer } from '../hooks/useCircularAnswer';
import { AnswerControls } from './AnswerControls';
import { CircularHeading } from './CircularHeading';

/** A circular outside its room. It can be answered offline without the room's timeline. */
export function PendingCircularCard({ message }: { message: CircularMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inkSecond } = useColors();
  const { roomId, seq, text, attachments } = message;
  const room = useJoinedRoom(roomId);
  const roomTitle = useRoomTitle(room);
  const senderName = usePersonName(message.senderId);
  const sentAt = useDates().exact(message.createdAt);
  const { isDeleted } = useCircularAnswer(message);

  if (isDeleted || room === null) {
    return (
      <Card padded style={styles.card}>
        <Text tone="inkFaint">
          {t(isDeleted ? 'common.messageDeleted' : 'refusals.room_not_found')}
        </Text>
      </Card>
    );
  }

  return (
    <Card role="article" padded style={styles.card}>
      <Touchable
        role="link"
        onPress={() => navigation.dispatch(StackActions.push('Room', { roomId, seq }))}
        style={styles.roomLink}
      >
        {room && <RoomEmblem room={room} size={36} />}
        <View style={styles.labels}>
          <Text variant="detail" bold numberOfLines={1}>
            {roomTitle}
          </Text>
          <Text variant="small" tone="inkSecond" numberOfLines={1}>
            {joinDetails(senderName, sentAt)}
          </Text>
        </View>
        <ChevronRightIcon size={18} color={inkSecond} />
      </Touchable>
      {text !== '' && (
        <Text>
          <MentionText text={text} mentions={message.mentions} isOnFill={false} />
        </Text>
      )}
      {attachments.length > 0 && (
        <Notice
          icon={PaperclipIcon}
          text={t('circulars.pending.files', { count: attachments.length })}
        />
      )}
      <CircularHeading dueAt={message.circular.dueAt} />
      <AnswerControls message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 12 },
  roomLink: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 10,
  },
  labels: { flex: 1 },
});
