import type { ImageSize } from '../services/deviceFiles';

export type { ImageSize };

export const MAX_ZOOM = 6;

/** `x` and `y` are the offset of the content's center from the viewport's center, in points. */
export interface Transform {
  scale: number;
  x: number;
  y: number;
}

/** Scales `size` down to fit `bounds`, preserving its aspect ratio. It is never scaled up. */
export function fitImageSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
