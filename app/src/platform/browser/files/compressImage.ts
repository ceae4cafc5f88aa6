import { getJpegFileName } from '@kairan/contract';
import type { CompressionOptions, LocalFile, LocalImage } from '../../../services/deviceFiles';
import { fitImageSize } from '../../../shared/images';
import { getBlob, registerBlob } from './blobRegistry';

/** Only Safari decodes HEIC. Other browsers load the 3 MB decoder when they first need it. */
async function decodeImage(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch {
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  }
}

export async function compressImage(
  file: LocalFile,
  { maxSidePixels, quality, crop }: CompressionOptions,
): Promise<LocalImage> {
  const bitmap = await decodeImage(getBlob(file));
  const source = crop ?? { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height };
  const { width, height } = fitImageSize(source, { width: maxSidePixels, height: maxSidePixels });

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    source.originX,
    source.originY,
    source.width,
    source.height,
    0,
    0,
    width,
    height,
  );
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { ...registerBlob(jpeg, getJpegFileName(file.name)), width, height };
}
