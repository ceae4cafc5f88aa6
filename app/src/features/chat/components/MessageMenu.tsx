import { useTranslation } from 'react-i18next';
import type { Message, Room } from '@kairan/contract';
import { MenuRow, Sheet } from '../../../components/ui';
import { useHeldMessage } from '../hooks/useHeldMessage';
import { useMessageActions } from '../hooks/useMessageActions';
import { useRoomView, useShown } from '../store/roomView';

export function MessageMenu({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { showMenu } = useRoomView();
  const menu = useShown('menu');
  const message = useHeldMessage(menu?.messageId);
  if (!message || message.deleted) return null;
  return (
    <Sheet label={t('chat.actions')} anchor={menu?.anchor} onClose={() => showMenu(undefined)}>
      <Actions room={room} message={message} />
    </Sheet>
  );
}

function Actions({ room, message }: { room: Room; message: Message }) {
  const { showMenu } = useRoomView();
  return useMessageActions(room, message).map(({ run, ...action }) => (
    <MenuRow
      key={action.label}
      size="compact"
      variant="action"
      {...action}
      onPress={() => {
        showMenu(undefined);
        run();
      }}
    />
  ));
}
