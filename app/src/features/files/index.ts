import type { Screens } from '../../shared/routes';

export type { LocalFile } from '../../services/deviceFiles';
export { useFileDownload } from './hooks/useFileDownload';
export { useFileUpload } from './hooks/useFileUpload';

export const fileScreens: Screens = {};
