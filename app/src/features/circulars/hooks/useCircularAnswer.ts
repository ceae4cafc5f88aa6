import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isRefusal, type CircularMessage } from '@kairan/contract';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { useJoinedRoom } from '../../../core/sync/hooks';

/** A circular's totals and the user's own answer, including one that is still queued. */
export function useCircularAnswer({ id, roomId, seq, senderId }: CircularMessage) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { myId, sync, answerQueue } = useAccount();
  const room = useJoinedRoom(roomId);
  const { data: status, error } = useQuery(sync.circulars.getStatusQuery(roomId, id));
  const storedAnswer = useStore(answerQueue.store, (answers) => answers[id]);

  const queuedAnswer = storedAnswer?.refusal ? undefined : storedAnswer;
  // Offline, `status` may never have loaded. Members who joined before the message are recipients.
  const isRecipient =
    status?.isRecipient ?? (senderId !== myId && seq > (room?.joinedAtSeq ?? seq));

  return {
    totals: status?.totals,
    canAnswer: isRecipient && !room?.readOnly,
    isObserver: !isRecipient && senderId !== myId,
    answer: queuedAnswer ?? status?.confirmation,
    refusal: storedAnswer?.refusal,
    isDeleted: isRefusal(error, 'message_deleted'),
    submitAnswer(choice: number | null) {
      answerQueue
        .addAnswer(id, choice)
        .catch(() => showToast({ variant: 'danger', text: t('chat.deviceFull') }));
    },
  };
}
