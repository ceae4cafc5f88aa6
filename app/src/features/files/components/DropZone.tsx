import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Room } from '@kairan/contract';
import { EmptyState, LockIcon, UploadIcon, useToast } from '../../../components/ui';
import { useDevice } from '../../../core/session';
import { themed } from '../../../core/theme';
import type { LocalFile } from '../../../services/deviceFiles';
import { useAttachFiles } from '../hooks/useAttachFiles';

interface Props {
  room: Pick<Room, 'id' | 'readOnly'>;
  children: ReactNode;
}

/** Fills its parent, and attaches files that are dropped or pasted on it to the room's composer. */
export function DropZone({ room, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { DropTarget, releaseTemporaryFile } = useDevice().files;
  const attachFiles = useAttachFiles(room.id);
  const [isDragActive, setIsDragActive] = useState(false);

  function rejectFiles(files: LocalFile[]) {
    for (const file of files) releaseTemporaryFile(file);
    showToast({ variant: 'danger', text: t('refusals.room_read_only') });
  }

  return (
    <DropTarget
      onDragActiveChange={setIsDragActive}
      onFiles={room.readOnly ? rejectFiles : attachFiles}
      onError={() => showToast({ variant: 'danger', text: t('files.drop.failed') })}
    >
      {children}
      {isDragActive && (
        <View style={styles.overlay}>
          <EmptyState
            icon={room.readOnly ? LockIcon : UploadIcon}
            text={t(room.readOnly ? 'refusals.room_read_only' : 'files.drop.prompt')}
          />
        </View>
      )}
    </DropTarget>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 8,
      borderRadius: 16,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.mark,
      backgroundColor: colors.card,
      opacity: 0.95,
      pointerEvents: 'none',
    },
  }),
);
