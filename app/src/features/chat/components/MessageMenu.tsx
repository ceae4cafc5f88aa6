import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message, ReactionChange, Room } from '@kairan/contract';
import { MenuRow, Sheet, type Anchor } from '../../../components/ui';
import { ReactionBar, useSetReaction } from '../../reactions';
import { useRoomMessage } from '../hooks/useRoomMessage';
import { useMessageActions } from '../hooks/useMessageActions';
import { useRoomView, useShown } from '../store/roomView';
import { EmojiSheet } from './EmojiSheet';

export function MessageMenu({ room }: { room: Room }) {
  const menu = useShown('menu');
  const message = useRoomMessage(menu?.messageId);
  if (!message || message.deleted) return null;
  return <MenuSheet room={room} message={message} anchor={menu?.anchor} />;
}

interface MenuSheetProps {
  room: Room;
  message: Message;
  anchor?: Anchor;
}

function MenuSheet({ room, message, anchor }: MenuSheetProps) {
  const { t } = useTranslation();
  const { showMenu } = useRoomView();
  const actions = useMessageActions(room, message);
  const setReaction = useSetReaction(message.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closeMenu = () => showMenu(undefined);

  function submitReaction(change: ReactionChange) {
    closeMenu();
    setReaction(change);
  }

  if (isPickerOpen) {
    return (
      <EmojiSheet
        anchor={anchor}
        onPick={(emoji) => submitReaction({ emoji, reacted: true })}
        onClose={closeMenu}
      />
    );
  }
  return (
    <Sheet label={t('chat.actions')} anchor={anchor} onClose={closeMenu}>
      {!room.readOnly && (
        <ReactionBar
          message={message}
          onChange={submitReaction}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      )}
      {actions.map(({ run, ...action }) => (
        <MenuRow
          key={action.label}
          size="compact"
          variant="action"
          {...action}
          onPress={() => {
            closeMenu();
            run();
          }}
        />
      ))}
    </Sheet>
  );
}
