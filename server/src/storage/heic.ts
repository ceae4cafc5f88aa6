import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const DECODE_TIMEOUT_MS = 60_000;

interface DecodedImage {
  width: number;
  height: number;
  /** Upright RGBA. Absent when the image exceeds `maxPixels`. */
  pixels?: Uint8ClampedArray;
}

/**
 * Prebuilt sharp has no HEVC decoder. The WebAssembly decoder blocks its thread and never shrinks
 * its memory, so each `source` (a path or the file's bytes) is decoded in a worker of its own.
 */
export async function decodeHeic(
  source: string | Buffer,
  maxPixels: number,
): Promise<DecodedImage> {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { source, maxPixels },
    // Keeps the decoder's plain-text diagnostics out of the server's JSON log.
    stdout: true,
  });
  try {
    const [image] = await once(worker, 'message', {
      signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
    });
    return image as DecodedImage;
  } finally {
    await worker.terminate();
  }
}
