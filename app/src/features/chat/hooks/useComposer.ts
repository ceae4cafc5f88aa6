/** The composer's text and what sending does with it: a new message, or the edit of an old one. */

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  isOverdue,
  isRefusalCode,
  mentionList,
  MESSAGE_LIMITS,
  messageText,
  Refusal,
  type TextWithMentions,
} from '@kairan/contract';
import { useToast } from '../../../components/ui';
import { EMPTY_DRAFT, type Draft } from '../../../core/outbox/drafts';
import { useAccount } from '../../../core/session';
import { editMessage } from '../../../services/messages';
import { newId } from '../../../shared/newId';
import { useDraftUploadIds } from '../../files';
import { useRoomView, useShown } from '../store/roomView';
import { useRoomMessage } from './useRoomMessage';

export function useChangeDraft() {
  const { drafts } = useAccount();
  const { roomId } = useRoomView();
  return (change: Partial<Draft>) => {
    const draft = { ...(drafts.get(roomId) ?? EMPTY_DRAFT), ...change };
    void drafts.set(roomId, draft.text || draft.quote || draft.circular ? draft : undefined);
  };
}

function validateContent({ text, mentions = [] }: TextWithMentions): Refusal | undefined {
  const error = messageText.safeParse(text).error ?? mentionList.safeParse(mentions).error;
  const code = error?.issues[0]?.message;
  return code && isRefusalCode(code) ? new Refusal(code) : undefined;
}

export function useComposer() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { http, sync, outbox, drafts } = useAccount();
  const { roomId, setEditing } = useRoomView();
  const editing = useShown('editing');
  const draft = useStore(drafts.store, (all) => all[roomId] ?? EMPTY_DRAFT);
  const changeDraft = useChangeDraft();
  // Retried uploads can exceed the limit. The excess stays in the composer.
  const uploadIds = useDraftUploadIds(roomId, 'sendable').slice(0, MESSAGE_LIMITS.attachments);
  const editedMessage = useRoomMessage(editing?.messageId);

  const edit = useMutation({
    mutationFn: ({ messageId, text, mentions }: NonNullable<typeof editing>) =>
      editMessage(http, messageId, { text: text.trimEnd(), mentions }),
    onSuccess(message) {
      sync.receive(message);
      setEditing(undefined);
    },
  });

  const { text, mentions } = editing ?? draft;
  const validationError = validateContent({ text, mentions });
  const fileCount = editing ? (editedMessage?.attachmentIds.length ?? 0) : uploadIds.length;
  const canSend = (text.trim() !== '' || fileCount > 0) && !validationError && !edit.isPending;

  function submitMessage() {
    if (!canSend) return;
    if (editing) return edit.mutate(editing);
    const { quotedMessageId, circular } = draft;
    if (circular && isOverdue(circular))
      return showToast({ variant: 'danger', text: t('circulars.form.deadlinePassed') });
    outbox
      .add(
        {
          roomId,
          clientId: newId(),
          text: text.trimEnd(),
          mentions: mentions?.length ? mentions : undefined,
          quotedMessageId,
          circular,
        },
        draft.quote,
        uploadIds,
      )
      .catch(() => showToast({ variant: 'danger', text: t('chat.deviceFull') }));
    changeDraft(EMPTY_DRAFT);
  }

  return {
    content: { text, mentions },
    setContent: (content: TextWithMentions) =>
      editing ? setEditing({ ...editing, ...content }) : changeDraft(content),
    editedId: editing?.messageId,
    quote: editing ? null : draft.quote,
    circular: editing ? undefined : draft.circular,
    removeCircular: () => changeDraft({ circular: undefined }),
    /** Leaves the edit, or drops the quote. */
    cancel: () =>
      editing ? setEditing(undefined) : changeDraft({ quote: null, quotedMessageId: null }),
    error: validationError ?? (editing && editing === edit.variables ? edit.error : null),
    canSend,
    submitMessage,
    fileCount,
  };
}
