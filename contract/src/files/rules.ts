/** The upload rules. The app checks them before sending a byte, and the server enforces them. */

import { Refusal } from '../refusals';
import { getFileType, type FileGroup } from './fileTypes';

export const BYTES_PER_MB = 1024 * 1024;

export const FILE_LIMITS = {
  quotaBytes: 300 * BYTES_PER_MB,
  nameLength: 255,
  /** Per user: uploads that are in progress, or complete but not yet in a message. */
  unsentUploads: 1000,
  page: 50,
};

export const IMAGE_LIMITS = {
  maxSidePx: 2048,
  jpegQuality: 0.8,
  thumbnailSidePx: 640,
  maxInputPixels: 65_000_000,
};

export interface UploadPolicy {
  allowedFileTypes: readonly FileGroup[];
  maxFileSizeMB: number;
}

export function findFileTypeRefusal(fileName: string, policy: UploadPolicy): Refusal | undefined {
  const fileType = getFileType(fileName);
  if (!fileType) return new Refusal('file_type_unsupported');
  if (policy.allowedFileTypes.includes(fileType.group)) return undefined;
  return new Refusal('file_type_not_allowed', { extension: fileType.extension.toUpperCase() });
}

export function findFileSizeRefusal(
  sizeBytes: number,
  { maxFileSizeMB }: UploadPolicy,
  storageUsedBytes: number,
): Refusal | undefined {
  if (sizeBytes === 0) return new Refusal('file_empty');
  if (sizeBytes > maxFileSizeMB * BYTES_PER_MB)
    return new Refusal('file_too_large', { maxFileSizeMB });
  if (storageUsedBytes + sizeBytes > FILE_LIMITS.quotaBytes) return new Refusal('storage_full');
  return undefined;
}

/** Returns the first rule that `file` violates: type, empty, size, then quota. */
export function findUploadRefusal(
  file: { fileName: string; sizeBytes: number },
  policy: UploadPolicy,
  storageUsedBytes: number,
): Refusal | undefined {
  return (
    findFileTypeRefusal(file.fileName, policy) ??
    findFileSizeRefusal(file.sizeBytes, policy, storageUsedBytes)
  );
}
