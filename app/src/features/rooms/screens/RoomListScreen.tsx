import { useTranslation } from 'react-i18next';
import { EmptyState, MessagesSquareIcon } from '../../../components/ui';
import { usePaneCount } from '../../../core/theme';
import { RoomListPane } from '../components/RoomListPane';

/** On a wide display the list has a pane of its own, and this is the space beside it. */
export function RoomListScreen() {
  const { t } = useTranslation();
  return usePaneCount() === 1 ? (
    <RoomListPane />
  ) : (
    <EmptyState icon={MessagesSquareIcon} text={t('rooms.choose')} />
  );
}
