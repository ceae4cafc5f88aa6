/** Shows the open panel in a third pane where one fits, and otherwise in a sheet. */
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PanelContext } from '../../../components';
import { Sheet } from '../../../components/ui';
import { usePaneCount } from '../../../core/theme';
import { BoardPanel } from '../../circulars';
import { ReactorsPanel } from '../../reactions';
import { RoomDetailsPanel } from '../../rooms';
import { WikiPanel } from '../../wiki';
import { useRoomView, useShown } from '../store/roomView';
import { ReceiptsPanel } from './ReceiptsPanel';
import { SidePane } from './SidePane';

const TITLE_KEYS = {
  receipts: 'chat.receipts.title',
  board: 'circulars.board.title',
  reactions: 'reactions.title',
  wiki: 'wiki.title',
  info: 'rooms.info.title',
} as const;

export function RoomPanel() {
  const { t } = useTranslation();
  const { roomId, showPanel } = useRoomView();
  const panel = useShown('panel');
  const hasThirdPane = usePaneCount() === 3;
  const isScreenFocused = useIsFocused();
  if (!panel) return null;

  const closePanel = () => showPanel(undefined);
  const label = t(TITLE_KEYS[panel.kind]);
  const content = (
    <PanelContext value={closePanel}>
      {panel.kind === 'receipts' && <ReceiptsPanel roomId={roomId} messageId={panel.messageId} />}
      {panel.kind === 'board' && (
        <BoardPanel key={panel.messageId} roomId={roomId} messageId={panel.messageId} />
      )}
      {panel.kind === 'reactions' && <ReactorsPanel roomId={roomId} messageId={panel.messageId} />}
      {panel.kind === 'wiki' && <WikiPanel roomId={roomId} />}
      {panel.kind === 'info' && <RoomDetailsPanel roomId={roomId} />}
    </PanelContext>
  );

  if (hasThirdPane)
    return (
      <SidePane key={panel.kind} label={label} onClose={closePanel}>
        {content}
      </SidePane>
    );
  // A sheet covers the whole app, including any screen that its content navigates to.
  return (
    isScreenFocused && (
      <Sheet label={label} size="panel" onClose={closePanel}>
        {content}
      </Sheet>
    )
  );
}
