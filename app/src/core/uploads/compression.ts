import { getFileType, IMAGE_LIMITS, isCompressibleImage } from '@kairan/contract';
import type { CompressionOptions, DeviceFiles, LocalFile } from '../../services/deviceFiles';

export const IMAGE_COMPRESSION: CompressionOptions = {
  maxSidePixels: IMAGE_LIMITS.maxSidePx,
  quality: IMAGE_LIMITS.jpegQuality,
};

/** Returns the file to upload. If that is a compressed copy, `original` is released. */
export async function compressIfImage(files: DeviceFiles, original: LocalFile): Promise<LocalFile> {
  const fileType = getFileType(original.name);
  if (!fileType || !isCompressibleImage(fileType.mimeType)) return original;
  try {
    const compressed = await files.compressImage(original, IMAGE_COMPRESSION);
    files.releaseTemporaryFile(original);
    return compressed;
  } catch {
    // An offline browser cannot load the HEIC decoder. The server compresses the original, or
    // refuses it if it is corrupt.
    return original;
  }
}
