/** Compression, thumbnails and icons. Every output is an upright JPEG on white, without metadata. */

import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import {
  BYTES_PER_MB,
  ICON_LIMITS,
  IMAGE_LIMITS,
  isCompressibleImage,
  isRefusal,
  Refusal,
  type IconSize,
} from '@kairan/contract';
import { decodeHeic } from './heic';
import { isCompressedJpeg } from './jpeg';

/** Stored unchanged, with a thumbnail if they can be decoded. */
const THUMBNAIL_ONLY_TYPES = ['image/gif', 'image/webp', 'image/avif', 'image/tiff'];

/** No JPEG within the side and quality limits is larger, so a larger one is not read into memory. */
const MAX_COMPRESSED_JPEG_BYTES = 8 * BYTES_PER_MB;

/** Together with `IMAGE_LIMITS.maxInputPixels`, this bounds the memory used for decoding. */
const limitConcurrency = pLimit(2);

// The libvips cache would keep erased files open and their pixels in memory.
sharp.cache(false);

export interface ProcessedImage {
  width: number;
  height: number;
  thumbnail: Buffer;
  /** The JPEG to store in place of the upload. Absent when the upload is stored unchanged. */
  compressed?: Buffer;
}

function requirePixelLimit({ width, height }: { width: number; height: number }): void {
  if (width * height > IMAGE_LIMITS.maxInputPixels) {
    throw new Refusal('image_too_large', { megapixels: IMAGE_LIMITS.maxInputPixels / 1e6 });
  }
}

async function openImage(source: string | Buffer, mimeType: string): Promise<Sharp> {
  if (mimeType === 'image/heic' || mimeType === 'image/heif') {
    const { pixels, ...dimensions } = await decodeHeic(source, IMAGE_LIMITS.maxInputPixels);
    requirePixelLimit(dimensions);
    return sharp(pixels, { raw: { ...dimensions, channels: 4 } });
  }
  // The default `failOn` rejects camera JPEGs that only raise a decoder warning.
  const image = sharp(source, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  requirePixelLimit(await image.metadata());
  return image;
}

function transformImage<Result>(
  source: string | Buffer,
  mimeType: string,
  transform: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  return limitConcurrency(async () => {
    try {
      return await transform(await openImage(source, mimeType));
    } catch (error) {
      throw isRefusal(error) ? error : new Refusal('image_unreadable');
    }
  });
}

function encodeJpeg(image: Sharp, sidePx: number, fit: ResizeOptions['fit'] = 'inside') {
  return image
    .resize(sidePx, sidePx, { fit, withoutEnlargement: fit === 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: IMAGE_LIMITS.jpegQuality * 100 })
    .toBuffer();
}

async function createThumbnail(image: Sharp): Promise<ProcessedImage> {
  const { autoOrient: dimensions } = await image.metadata();
  return { ...dimensions, thumbnail: await encodeJpeg(image, IMAGE_LIMITS.thumbnailSidePx) };
}

async function isAlreadyCompressed(
  image: Sharp,
  path: string,
  sizeBytes: number,
): Promise<boolean> {
  const { format, width, height } = await image.metadata();
  return (
    format === 'jpeg' &&
    Math.max(width, height) <= IMAGE_LIMITS.maxSidePx &&
    sizeBytes <= MAX_COMPRESSED_JPEG_BYTES &&
    isCompressedJpeg(await readFile(path))
  );
}

/** Returns undefined for a file that is stored unchanged and has no thumbnail. */
export async function processImage(
  path: string,
  sizeBytes: number,
  mimeType: string,
): Promise<ProcessedImage | undefined> {
  if (THUMBNAIL_ONLY_TYPES.includes(mimeType)) {
    return transformImage(path, mimeType, createThumbnail).catch(() => undefined);
  }
  if (!isCompressibleImage(mimeType)) return undefined;
  return transformImage(path, mimeType, async (image) => {
    if (await isAlreadyCompressed(image, path, sizeBytes)) return createThumbnail(image);
    const compressed = await encodeJpeg(image, IMAGE_LIMITS.maxSidePx);
    return { ...(await createThumbnail(sharp(compressed))), compressed };
  });
}

export async function createIconImages(
  source: Buffer,
  mimeType: string,
): Promise<Record<IconSize, Buffer>> {
  if (!isCompressibleImage(mimeType) && !THUMBNAIL_ONLY_TYPES.includes(mimeType)) {
    throw new Refusal('image_unreadable');
  }
  return transformImage(source, mimeType, async (image) => {
    const large = await encodeJpeg(image, ICON_LIMITS.sidePx.large, 'cover');
    return { large, small: await encodeJpeg(sharp(large), ICON_LIMITS.sidePx.small) };
  });
}
