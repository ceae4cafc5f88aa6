/** The card inside a circular's message, under its text and files. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canViewBoard, type CircularMessage, type OutgoingCircular } from '@kairan/contract';
import { Button, ChartBarIcon, Text } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { themed } from '../../../core/theme';
import { AnswerControls } from './AnswerControls';
import { CircularHeading } from './CircularHeading';

interface Props {
  message: CircularMessage;
  onOpenBoard: () => void;
}

export function CircularCard({ message, onOpenBoard }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { myId } = useAccount();
  const room = useJoinedRoom(message.roomId);

  return (
    <View style={[styles.card, message.senderId === myId ? styles.own : styles.received]}>
      <CircularHeading dueAt={message.circular.dueAt} />
      <AnswerControls message={message} />
      {room && canViewBoard(myId, room, message) && (
        <Button
          variant="tinted"
          size="compact"
          icon={ChartBarIcon}
          label={t('circulars.card.openBoard')}
          onPress={onOpenBoard}
        />
      )}
    </View>
  );
}

export function UnsentCircularCard({ circular }: { circular: OutgoingCircular }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.own]}>
      <CircularHeading dueAt={circular.dueAt} />
      {circular.choices?.map((choice) => (
        <Text key={choice} variant="detail">
          {choice}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { width: 340, maxWidth: '100%', gap: 8, marginVertical: 3 },
    own: { padding: 10, borderRadius: 8, backgroundColor: colors.card },
    received: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.line },
  }),
);
