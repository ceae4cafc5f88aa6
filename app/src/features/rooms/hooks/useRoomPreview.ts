import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Room } from '@kairan/contract';
import { summaryOf, usePersonName } from '../../../core/naming';
import { inSendingOrder } from '../../../core/outbox/outbox';
import { useAccount } from '../../../core/session';

/** The second line of a room's row. In order of priority: a send failure, a draft, the last message. */
export function useRoomPreview({ id, kind, lastMessage, readOnly }: Room, isOpen: boolean) {
  const { t } = useTranslation();
  const { myId, outbox, drafts } = useAccount();
  const senderName = usePersonName(lastMessage?.senderId);
  const hasUnsent = useStore(outbox.store, (entries) =>
    inSendingOrder(entries, id).some(({ state }) => state === 'failed' || state === 'refused'),
  );
  // The open room's draft is in the composer. Ignoring it avoids a render on every keystroke.
  const draftText = useStore(drafts.store, (draftsByRoomId) =>
    isOpen || readOnly ? undefined : draftsByRoomId[id]?.text.trim(),
  );

  if (hasUnsent) return { text: t('rooms.hasUnsent'), tone: 'danger' as const };
  if (draftText) {
    const summary = summaryOf(t, { text: draftText, deleted: false });
    return { text: t('rooms.draft', { summary }), tone: 'accent' as const };
  }
  if (!lastMessage) return { text: t('rooms.noMessages'), tone: 'inkFaint' as const };

  const summary = summaryOf(t, lastMessage);
  const name = lastMessage.senderId === myId ? t('common.you') : kind === 'group' && senderName;
  return {
    text: name && !lastMessage.deleted ? t('rooms.preview', { name, summary }) : summary,
    tone: 'inkSecond' as const,
  };
}
