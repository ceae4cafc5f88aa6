import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMessageUrl, isWithinEditWindow, type Message, type Room } from '@kairan/contract';
import { useCopy, useFailureToast } from '../../../components';
import {
  CopyIcon,
  LinkIcon,
  PencilIcon,
  QuoteIcon,
  TrashIcon,
  useConfirm,
  type Icon,
} from '../../../components/ui';
import { createQuote } from '../../../core/outbox/drafts';
import { useAccount } from '../../../core/session';
import { deleteMessage } from '../../../services/messages';
import { useBookmarkToggle } from '../../bookmarks';
import { useRoomView } from '../store/roomView';
import { useChangeDraft } from './useComposer';

interface MessageAction {
  icon: Icon;
  label: string;
  variant?: 'danger';
  run: () => unknown;
}

/** What the user may do with a message, in the order of its menu. */
export function useMessageActions(room: Room, message: Message): MessageAction[] {
  const { t } = useTranslation();
  const { myId, http, sync } = useAccount();
  const { setEditing } = useRoomView();
  const changeDraft = useChangeDraft();
  const confirm = useConfirm();
  const copyText = useCopy();
  const bookmarkAction = useBookmarkToggle(message);
  const [openedAt] = useState(Date.now);
  const { id, text } = message;
  const deletion = useMutation({
    mutationFn: () => deleteMessage(http, id),
    onSuccess: (deleted) => sync.receive(deleted),
    onError: useFailureToast(),
  });

  async function askAndDelete() {
    const question = {
      title: t(message.circular ? 'circulars.delete.question' : 'chat.delete.question'),
      text: t(message.circular ? 'circulars.delete.consequence' : 'chat.delete.consequence'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) deletion.mutate();
  }

  const isOwn = message.senderId === myId;
  const mayEdit =
    isOwn && !room.readOnly && !message.circular && isWithinEditWindow(message.createdAt, openedAt);
  const actions: (MessageAction | false)[] = [
    !room.readOnly && {
      icon: QuoteIcon,
      label: t('chat.quote'),
      run: () => changeDraft({ quotedMessageId: id, quote: createQuote(message) }),
    },
    bookmarkAction,
    text !== '' && { icon: CopyIcon, label: t('common.copy'), run: () => copyText(text) },
    {
      icon: LinkIcon,
      label: t('chat.copyLink'),
      run: () => copyText(getMessageUrl(http.serverUrl, message)),
    },
    mayEdit && {
      icon: PencilIcon,
      label: t('common.edit'),
      run: () => setEditing({ messageId: id, text, mentions: message.mentions }),
    },
    isOwn && { icon: TrashIcon, label: t('common.delete'), variant: 'danger', run: askAndDelete },
  ];
  return actions.filter((action) => action !== false);
}
