import { getFileType, getJpegFileName, Refusal } from '@kairan/contract';
import { verifyContentType } from '../../storage/contentType';
import { getFileSize, removeFiles, writeDurably, type StoredPaths } from '../../storage/fileStore';
import { processImage } from '../../storage/images';

/**
 * Validates the upload at `paths.content`, compresses an image in place and writes its thumbnail.
 * Returns the attachment columns that describe the result.
 */
export async function processContent(paths: StoredPaths, fileName: string) {
  const fileType = getFileType(fileName);
  if (!fileType) throw new Refusal('file_type_unsupported');
  const receivedBytes = await getFileSize(paths.content);
  if (receivedBytes === 0) throw new Refusal('file_empty');

  const receivedMimeType = await verifyContentType(paths.content, receivedBytes, fileType);
  const image = await processImage(paths.content, receivedBytes, receivedMimeType);
  if (image) await writeDurably(paths.thumbnail, [image.thumbnail]);
  if (image?.compressed) {
    await removeFiles([paths.content]);
    await writeDurably(paths.content, [image.compressed]);
  }

  const mimeType = image?.compressed ? 'image/jpeg' : receivedMimeType;
  return {
    fileName: mimeType === 'image/jpeg' ? getJpegFileName(fileName) : fileName,
    mimeType,
    receivedBytes,
    sizeBytes: image?.compressed?.length ?? receivedBytes,
    width: image?.width ?? null,
    height: image?.height ?? null,
  };
}
