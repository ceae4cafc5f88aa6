import type { Screens } from '../../shared/routes';
import { FileViewerScreen } from './screens/FileViewerScreen';
import { MyFilesScreen } from './screens/MyFilesScreen';
import { SharedFilesScreen } from './screens/SharedFilesScreen';

export type { LocalFile } from '../../services/deviceFiles';
export { AttachmentList } from './components/AttachmentList';
export { DraftUploads } from './components/DraftUploads';
export { DropZone } from './components/DropZone';
export { FileSummary } from './components/FileSummary';
export { IconEditor } from './components/IconEditor';
export { isResolvedInMyFiles, MyFilesButton } from './components/MyFilesButton';
export { RoomFilesSection } from './components/RoomFilesSection';
export { StorageMeter } from './components/StorageMeter';
export { UploadChip } from './components/UploadChip';
export { useAttachActions } from './hooks/useAttachActions';
export { useFileDownload } from './hooks/useFileDownload';
export { useFileUpload } from './hooks/useFileUpload';
export { useDraftUploadIds } from './hooks/useUploads';

export const fileScreens: Screens = {
  FileViewer: { component: FileViewerScreen, path: 'files/:attachmentId' },
  SharedFiles: { component: SharedFilesScreen, path: 'rooms/:roomId/files' },
  MyFiles: { component: MyFilesScreen, path: 'settings/files' },
};
