/** Small chunks limit what a weak connection resends. Large chunks save round trips on a fast one. */

import { clampNumber } from '../../shared/clampNumber';

export const MIN_CHUNK_BYTES = 128 * 1024;
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
const TARGET_DURATION_MS = 2000;

export function getNextChunkSize(sentBytes: number, elapsedMs: number): number {
  const targetBytes = Math.round((sentBytes * TARGET_DURATION_MS) / Math.max(elapsedMs, 1));
  return clampNumber(targetBytes, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
}
