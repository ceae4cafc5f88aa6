import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFailureToast } from '../../../components';
import { CameraIcon, FileIcon, ImageIcon, useToast, type Icon } from '../../../components/ui';
import { useDevice, useMe } from '../../../core/session';
import type { LocalFile } from '../../../services/deviceFiles';
import { useAttachFiles } from './useAttachFiles';

interface AttachAction {
  icon: Icon;
  label: string;
  run(): void;
}

/** The attach menu's rows: one for each picker that the device has. */
export function useAttachActions(roomId: string): AttachAction[] {
  const { t } = useTranslation();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const { camera, pickPhotos, pickDocuments } = useDevice().files;
  const includeVideos = useMe().municipality.allowedFileTypes.includes('video');
  const attachFiles = useAttachFiles(roomId);

  function createAction(icon: Icon, label: string, pickFiles: () => Promise<LocalFile[]>) {
    return { icon, label, run: () => void pickFiles().then(attachFiles, showFailure) };
  }

  async function takePhoto(): Promise<LocalFile[]> {
    if (camera && (await camera.requestPermission())) return camera.takePhoto();
    showToast({
      variant: 'danger',
      text: t('files.attach.cameraDenied'),
      action: { label: t('files.attach.openSettings'), onPress: () => void Linking.openSettings() },
    });
    return [];
  }

  return [
    ...(camera ? [createAction(CameraIcon, t('files.attach.camera'), takePhoto)] : []),
    createAction(ImageIcon, t('files.attach.photos'), () =>
      pickPhotos({ multiple: true, includeVideos }),
    ),
    createAction(FileIcon, t('files.attach.documents'), () => pickDocuments({ multiple: true })),
  ];
}
