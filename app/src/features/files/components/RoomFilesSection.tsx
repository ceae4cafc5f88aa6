import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FolderOpenIcon, MenuRow, Section } from '../../../components/ui';
import { describeRoomUsage } from '../fileLabels';
import { useRoomFileSummary } from '../hooks/useFileLists';
import { RoomFileRow } from './FileRow';

const RECENT_FILE_COUNT = 3;

/** A titled section of Room info: the storage used, the newest files, and a link to all of them. */
export function RoomFilesSection({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useRoomFileSummary(roomId).data;
  return (
    <Section title={t('files.shared.section')}>
      <MenuRow
        icon={FolderOpenIcon}
        label={t('files.shared.title')}
        description={summary && describeRoomUsage(t, summary)}
        onPress={() => navigation.navigate('SharedFiles', { roomId })}
      />
      {summary?.items.slice(0, RECENT_FILE_COUNT).map((file) => (
        <RoomFileRow key={file.id} file={file} />
      ))}
    </Section>
  );
}
