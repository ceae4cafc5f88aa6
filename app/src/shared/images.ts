import type { ImageSize } from '../services/deviceFiles';

/** Scales `size` down to fit `bounds`, preserving its aspect ratio. It is never scaled up. */
export function fitImageSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
