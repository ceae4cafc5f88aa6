import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, Page } from '../../../components';
import { Card, EmptyState, FolderOpenIcon } from '../../../components/ui';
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
    <Page title={t('files.shared.title')} subtitle={summary && describeRoomUsage(t, summary)}>
      <ItemList
        query={filesQuery}
        keyOf={({ id }) => id}
        header={<View style={styles.header} />}
        renderItem={(file) => (
          <Card style={styles.card}>
            <RoomFileRow file={file} />
          </Card>
        )}
        empty={<EmptyState icon={FolderOpenIcon} text={t('files.shared.empty')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { height: 12 },
  card: { marginHorizontal: 16, marginVertical: 4 },
});
