import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getFileType, getJpegFileName } from '@kairan/contract';
import type { CompressionOptions, LocalFile, LocalImage } from '../../../services/deviceFiles';
import { fitImageSize } from '../../../shared/images';
import { toLocalFile } from './temporaryFiles';

function createContext(uri: string, { maxSidePixels, crop }: CompressionOptions) {
  if (!crop) {
    // Downsampling during decoding keeps a 48 MP photo out of memory.
    return ImageManipulator.manipulate(uri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
  }
  return ImageManipulator.manipulate(uri)
    .crop(crop)
    .resize(fitImageSize(crop, { width: maxSidePixels, height: maxSidePixels }));
}

export async function compressImage(
  file: LocalFile,
  options: CompressionOptions,
): Promise<LocalImage> {
  // The manipulator encodes transparent pixels as black in a JPEG. A PNG therefore stays a PNG,
  // and the server flattens it onto white.
  const isPng = getFileType(file.name)?.mimeType === 'image/png';
  const context = createContext(file.uri, options);
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: options.quality,
    });
    const name = isPng ? file.name : getJpegFileName(file.name);
    return { ...toLocalFile(uri, name), width, height };
  } finally {
    image.release();
    context.release();
  }
}
