import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, Page } from '../../../components';
import { Card, EmptyState, HardDriveIcon } from '../../../components/ui';
import { OwnFileRow } from '../components/FileRow';
import { StorageMeter } from '../components/StorageMeter';
import { useDeleteFile, useOwnFiles } from '../hooks/useFileLists';

export function MyFilesScreen() {
  const { t } = useTranslation();
  const filesQuery = useOwnFiles();
  const deleteFile = useDeleteFile();
  return (
    <Page title={t('files.own.title')} subtitle={t('files.own.order')}>
      <ItemList
        query={filesQuery}
        keyOf={({ id }) => id}
        header={
          <View style={styles.meter}>
            <StorageMeter hasLink={false} />
          </View>
        }
        renderItem={(file) => (
          <Card style={styles.card}>
            <OwnFileRow file={file} onDelete={() => deleteFile(file)} />
          </Card>
        )}
        empty={<EmptyState icon={HardDriveIcon} text={t('files.own.empty')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  meter: { padding: 16 },
  card: { marginHorizontal: 16, marginVertical: 4 },
});
