/** Checks a file's content against its extension. The MIME type that a client declares is ignored. */

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile, type FileTypeResult } from 'file-type';
import { Refusal, type FileGroup, type FileType } from '@kairan/contract';

const HEAD_BYTES = 1024;
/** Covers the ZIP central directory of a document with several thousand parts. */
const TAIL_BYTES = 512 * 1024;

interface Sample {
  extension: string;
  detected: FileTypeResult | undefined;
  head: Buffer;
  tail: Buffer;
}

/** Short signatures also match text: file-type reports a CSV that starts `BMI,` as a bitmap. */
function hasBinarySignature({ detected, head }: Sample): boolean {
  if (!detected) return false;
  const isUtf16 = ['fffe', 'feff'].includes(head.toString('hex', 0, 2));
  return detected.ext === 'pdf' || (head.includes(0) && !isUtf16);
}

function isZipContainer({ head }: Sample): boolean {
  return head.toString('hex', 0, 4) === '504b0304';
}

function isOfficeDocument(sample: Sample): boolean {
  // Old and password-protected Office files, and Ichitaro's, are all compound files.
  if (sample.detected?.ext === 'cfb') return true;
  if (isZipContainer(sample)) {
    return ['[Content_Types].xml', 'META-INF/manifest.xml'].some((entryName) =>
      sample.tail.includes(entryName),
    );
  }
  // file-type has no signature for DocuWorks, and business systems export HTML as .xls and .doc.
  const mayLackSignature = ['xdw', 'xbd', 'jtd', 'xls', 'doc', 'rtf'].includes(sample.extension);
  return mayLackSignature && !hasBinarySignature(sample);
}

function isImage(sample: Sample): boolean {
  if (sample.extension === 'svg') return !hasBinarySignature(sample);
  return sample.detected?.mime.startsWith('image/') ?? false;
}

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
function isPdf(sample: Sample): boolean {
  if (sample.detected?.ext === 'pdf') return true;
  return sample.head.includes('%PDF-') && !hasBinarySignature(sample);
}

function isArchive(sample: Sample): boolean {
  const formats = ['zip', '7z', 'lzh', 'rar', 'tar', 'gz', 'tar.gz'];
  return isZipContainer(sample) || formats.includes(sample.detected?.ext ?? '');
}

function isVideo({ detected }: Sample): boolean {
  return detected !== undefined && (detected.mime.startsWith('video/') || detected.ext === 'asf');
}

const MATCHES_GROUP: Record<FileGroup, (sample: Sample) => boolean> = {
  image: isImage,
  pdf: isPdf,
  office: isOfficeDocument,
  text: (sample) => !hasBinarySignature(sample),
  archive: isArchive,
  video: isVideo,
};

/** Returns the MIME type to store, or throws if the content is outside the group of `fileType`. */
export async function verifyContentType(
  path: string,
  sizeBytes: number,
  { extension, group, mimeType }: FileType,
): Promise<string> {
  const [detected, head, tail] = await Promise.all([
    fileTypeFromFile(path),
    buffer(createReadStream(path, { end: HEAD_BYTES - 1 })),
    buffer(createReadStream(path, { start: Math.max(sizeBytes - TAIL_BYTES, 0) })),
  ]);
  if (!MATCHES_GROUP[group]({ extension, detected, head, tail })) {
    throw new Refusal('file_content_mismatch', { extension: extension.toUpperCase() });
  }
  // An image is often saved under another image format's extension.
  return detected && mimeType.startsWith('image/') ? detected.mime : mimeType;
}
