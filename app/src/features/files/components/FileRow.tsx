/** Rows of the file lists. */

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnFile, RoomFile } from '@kairan/contract';
import { IconButton, MessageCircleIcon, Touchable, TrashIcon } from '../../../components/ui';
import { usePersonName } from '../../../core/naming';
import { useDates } from '../../../i18n/useDates';
import { joinDetails } from '../../../shared/joinDetails';
import { useOpenFromHome } from '../../../shared/routes';
import { formatFileSize } from '../fileLabels';
import { useThumbnailUri } from '../hooks/useThumbnail';
import { FileSummary } from './FileSummary';

interface Props {
  file: RoomFile | OwnFile;
  /** The uploader or the room, shown between the size and the date. */
  source: string;
  action: ReactNode;
}

function FileRow({ file, source, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thumbnailUri = useThumbnailUri(file.messageId, file);
  const details = joinDetails(
    formatFileSize(t, file.sizeBytes),
    source,
    useDates().brief(file.createdAt),
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        disabled={file.status !== 'ready'}
        onPress={() => navigation.navigate('FileViewer', { attachmentId: file.id })}
        style={styles.file}
      >
        <FileSummary
          fileName={file.fileName}
          details={details}
          thumbnailUri={thumbnailUri}
          background="card"
        />
      </Touchable>
      {action}
    </View>
  );
}

export function RoomFileRow({ file }: { file: RoomFile }) {
  const { t } = useTranslation();
  const openFromHome = useOpenFromHome();
  return (
    <FileRow
      file={file}
      source={usePersonName(file.ownerId)}
      action={
        <IconButton
          icon={MessageCircleIcon}
          label={t('files.shared.showMessage', { fileName: file.fileName })}
          onPress={() => openFromHome('Room', { roomId: file.roomId, seq: file.messageSeq })}
        />
      }
    />
  );
}

export function OwnFileRow({ file, onDelete }: { file: OwnFile; onDelete: () => void }) {
  const { t } = useTranslation();
  const roomName = file.roomName || t('common.formerUser');
  return (
    <FileRow
      file={file}
      source={joinDetails(
        file.isMember ? roomName : t('files.own.leftRoom', { roomName }),
        file.messageId ? undefined : t('files.own.unsent'),
      )}
      action={
        <IconButton
          icon={TrashIcon}
          label={t('files.delete.label', { fileName: file.fileName })}
          onPress={onDelete}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  file: { flex: 1, paddingLeft: 14, paddingVertical: 12, outlineOffset: -2 },
});
