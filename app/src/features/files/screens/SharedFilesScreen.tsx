import { useTranslation } from 'react-i18next';
import { ItemList, Page } from '../../../components';
import { EmptyState, FolderOpenIcon } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { RoomFileRow } from '../components/FileRow';
import { describeRoomUsage } from '../fileLabels';
import { useRoomFiles, useRoomFileSummary } from '../hooks/useFileLists';

export function SharedFilesScreen({ route }: ScreenProps<'SharedFiles'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const filesQuery = useRoomFiles(roomId);
  const summary = useRoomFileSummary(roomId).data;
  return (
    <Page
      title={t('files.shared.title')}
      subtitle={summary && describeRoomUsage(t, summary)}
      ground="card"
    >
      <ItemList
        query={filesQuery}
        keyOf={({ id }) => id}
        renderItem={(file) => <RoomFileRow file={file} />}
        empty={<EmptyState icon={FolderOpenIcon} text={t('files.shared.empty')} />}
      />
    </Page>
  );
}
