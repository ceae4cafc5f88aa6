import type { CropRectangle, ImageSize } from '../../services/deviceFiles';
import { clampNumber } from '../../shared/clampNumber';
import type { Transform } from '../../shared/images';

/** The smallest size with the aspect ratio of `image` that covers a square viewport. */
export function getCoverSize({ width, height }: ImageSize, viewportSide: number): ImageSize {
  const scale = viewportSide / Math.min(width, height);
  return { width: width * scale, height: height * scale };
}

/** The pixels of `image` that are visible in a square viewport, given its cover size at scale 1. */
export function getCropRectangle(
  image: ImageSize,
  viewportSide: number,
  { scale, x, y }: Transform,
): CropRectangle {
  const side = Math.max(1, Math.floor(Math.min(image.width, image.height) / scale));
  const pixelsPerPoint = side / viewportSide;

  function getOrigin(imageLength: number, offset: number): number {
    const origin = Math.round((imageLength - side) / 2 - offset * pixelsPerPoint);
    return clampNumber(origin, 0, imageLength - side);
  }

  return {
    originX: getOrigin(image.width, x),
    originY: getOrigin(image.height, y),
    width: side,
    height: side,
  };
}
