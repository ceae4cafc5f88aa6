import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { Loaded, Page } from '../../../components';
import { DownloadIcon, IconButton } from '../../../components/ui';
import { summaryOf } from '../../../core/naming';
import { JoinedRoom } from '../../rooms';
import { countOutstanding } from '../boardRows';
import { useBoard, useBoardExport } from '../hooks/useBoard';
import { BoardList } from './BoardList';
import { ReminderButton } from './ReminderButton';

/** A circular's live board, as a screen or in the third pane. */
export function BoardPanel({ roomId, messageId }: { roomId: string; messageId: string }) {
  const { t } = useTranslation();
  return (
    <JoinedRoom roomId={roomId} title={t('circulars.board.title')}>
      {(room) => <BoardPage room={room} messageId={messageId} />}
    </JoinedRoom>
  );
}

function BoardPage({ room, messageId }: { room: Room; messageId: string }) {
  const { t } = useTranslation();
  const query = useBoard(room.id, messageId);
  const { exportBoard, isExporting } = useBoardExport();
  const board = query.data;
  const canRemind = board && !room.readOnly && countOutstanding(board) > 0;

  return (
    <Page
      title={t('circulars.board.title')}
      subtitle={board && summaryOf(t, board.message)}
      ground="card"
      actions={
        board && (
          <IconButton
            icon={DownloadIcon}
            label={t('circulars.board.export')}
            disabled={isExporting}
            onPress={() => exportBoard(board.message)}
          />
        )
      }
      footer={canRemind && <ReminderButton board={board} isAllowed={query.isReminderAllowed} />}
    >
      <Loaded query={query}>{(loadedBoard) => <BoardList board={loadedBoard} />}</Loaded>
    </Page>
  );
}
