import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Room } from '@kairan/contract';
import { summaryOf, usePersonName } from '../../../core/naming';
import { inSendingOrder } from '../../../core/outbox/outbox';
import { useAccount } from '../../../core/session';

/** A row's second line: the last message, unless one of the user's own could not be sent. */
export function useRoomPreview({ id, kind, lastMessage }: Room) {
  const { t } = useTranslation();
  const { myId, outbox } = useAccount();
  const senderName = usePersonName(lastMessage?.senderId);
  const hasUnsent = useStore(outbox.store, (entries) =>
    inSendingOrder(entries, id).some(({ state }) => state === 'failed' || state === 'refused'),
  );

  if (hasUnsent) return { text: t('rooms.hasUnsent'), tone: 'danger' as const };
  if (!lastMessage) return { text: t('rooms.noMessages'), tone: 'inkFaint' as const };

  const summary = summaryOf(t, lastMessage);
  const name = lastMessage.senderId === myId ? t('common.you') : kind === 'group' && senderName;
  return {
    text: name && !lastMessage.deleted ? t('rooms.preview', { name, summary }) : summary,
    tone: 'inkSecond' as const,
  };
}
