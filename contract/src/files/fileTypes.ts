/** Maps a file name's extension to its policy group and MIME type. */

export const FILE_GROUPS = ['image', 'pdf', 'office', 'text', 'archive', 'video'] as const;
export type FileGroup = (typeof FILE_GROUPS)[number];

/** Assigned to formats that can contain script, so that no response or blob URL renders them. */
const DOWNLOAD_ONLY = 'application/octet-stream';

const MIME_TYPES: Record<FileGroup, Record<string, string>> = {
  image: {
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    jfif: 'image/jpeg',
    png: 'image/png',
    heic: 'image/heic',
    heif: 'image/heif',
    gif: 'image/gif',
    webp: 'image/webp',
    avif: 'image/avif',
    bmp: 'image/bmp',
    tif: 'image/tiff',
    tiff: 'image/tiff',
    svg: DOWNLOAD_ONLY,
  },
  pdf: { pdf: 'application/pdf' },
  office: {
    doc: 'application/msword',
    docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    docm: 'application/vnd.ms-word.document.macroenabled.12',
    dotx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.template',
    xls: 'application/vnd.ms-excel',
    xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    xlsm: 'application/vnd.ms-excel.sheet.macroenabled.12',
    xlsb: 'application/vnd.ms-excel.sheet.binary.macroenabled.12',
    xltx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.template',
    ppt: 'application/vnd.ms-powerpoint',
    pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    pptm: 'application/vnd.ms-powerpoint.presentation.macroenabled.12',
    ppsx: 'application/vnd.openxmlformats-officedocument.presentationml.slideshow',
    odt: 'application/vnd.oasis.opendocument.text',
    ods: 'application/vnd.oasis.opendocument.spreadsheet',
    odp: 'application/vnd.oasis.opendocument.presentation',
    odg: 'application/vnd.oasis.opendocument.graphics',
    rtf: 'application/rtf',
    jtd: 'application/x-js-taro',
    xdw: 'application/vnd.fujixerox.docuworks',
    xbd: 'application/vnd.fujixerox.docuworks.binder',
  },
  text: {
    txt: 'text/plain',
    log: 'text/plain',
    csv: 'text/csv',
    tsv: 'text/tab-separated-values',
    md: 'text/markdown',
    ics: 'text/calendar',
    json: 'application/json',
    eml: DOWNLOAD_ONLY,
    xml: DOWNLOAD_ONLY,
    htm: DOWNLOAD_ONLY,
    html: DOWNLOAD_ONLY,
  },
  archive: {
    zip: 'application/zip',
    '7z': 'application/x-7z-compressed',
    lzh: 'application/x-lzh-compressed',
    rar: 'application/vnd.rar',
    tar: 'application/x-tar',
    gz: 'application/gzip',
    tgz: 'application/gzip',
  },
  video: {
    mp4: 'video/mp4',
    m4v: 'video/x-m4v',
    mov: 'video/quicktime',
    '3gp': 'video/3gpp',
    webm: 'video/webm',
    mkv: 'video/matroska',
    avi: 'video/x-msvideo',
    wmv: 'video/x-ms-wmv',
    asf: 'video/x-ms-asf',
    mpg: 'video/mpeg',
    mpeg: 'video/mpeg',
    mts: 'video/mp2t',
  },
};

export interface FileType {
  extension: string;
  group: FileGroup;
  mimeType: string;
}

const FILE_TYPES: FileType[] = FILE_GROUPS.flatMap((group) =>
  Object.entries(MIME_TYPES[group]).map(([extension, mimeType]) => ({
    extension,
    group,
    mimeType,
  })),
);

const EXTENSION_PATTERN = /\.([^.]+)$/;

/** Returns undefined for an extension outside every group, which no policy can allow. */
export function getFileType(fileName: string): FileType | undefined {
  const extension = EXTENSION_PATTERN.exec(fileName.trim())?.[1]?.toLowerCase();
  return FILE_TYPES.find((fileType) => fileType.extension === extension);
}

/** JPEG, PNG and HEIC are stored as JPEG. Every other format is stored unchanged. */
export function isCompressibleImage(mimeType: string): boolean {
  return ['image/jpeg', 'image/png', 'image/apng', 'image/heic', 'image/heif'].includes(mimeType);
}

/** The name of an image after compression: `IMG_0001.HEIC` becomes `IMG_0001.jpg`. */
export function getJpegFileName(fileName: string): string {
  if (getFileType(fileName)?.mimeType === 'image/jpeg') return fileName;
  return `${fileName.replace(EXTENSION_PATTERN, '')}.jpg`;
}
