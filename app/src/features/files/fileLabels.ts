import type { TFunction } from 'i18next';
import { BYTES_PER_MB, getFileType, type FileGroup } from '@kairan/contract';
import {
  FileArchiveIcon,
  FileIcon,
  FileImageIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
  FilmIcon,
  type Icon,
} from '../../components/ui';
import { joinDetails } from '../../shared/joinDetails';

const BYTES_PER_KB = 1024;
const BYTES_PER_GB = 1024 * BYTES_PER_MB;

const GROUP_ICONS: Record<FileGroup, Icon> = {
  image: FileImageIcon,
  pdf: FileTextIcon,
  office: FileTextIcon,
  text: FileTextIcon,
  archive: FileArchiveIcon,
  video: FilmIcon,
};
const SPREADSHEET_EXTENSION = /^(xl\w+|ods|csv|tsv)$/;

export function getFileIcon(fileName: string): Icon {
  const fileType = getFileType(fileName);
  if (!fileType) return FileIcon;
  return SPREADSHEET_EXTENSION.test(fileType.extension)
    ? FileSpreadsheetIcon
    : GROUP_ICONS[fileType.group];
}

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** Uses binary units, as the quota does: 314,572,800 bytes is "300 MB". */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GB)
    return t('files.size.gb', { value: roundToTenth(sizeBytes / BYTES_PER_GB) });
  if (sizeBytes >= BYTES_PER_MB)
    return t('files.size.mb', { value: roundToTenth(sizeBytes / BYTES_PER_MB) });
  return t('files.size.kb', { value: Math.ceil(sizeBytes / BYTES_PER_KB) });
}

/** For example "PDF · 1.2 MB". */
export function describeFile(t: TFunction, file: { fileName: string; sizeBytes: number }): string {
  return joinDetails(
    getFileType(file.fileName)?.extension.toUpperCase(),
    formatFileSize(t, file.sizeBytes),
  );
}

export function describeRoomUsage(
  t: TFunction,
  usage: { fileCount: number; storageUsedBytes: number },
): string {
  return t('files.shared.usage', {
    count: usage.fileCount,
    size: formatFileSize(t, usage.storageUsedBytes),
  });
}
