// The worker thread of heic.ts. It is JavaScript because Node loads it without a transpiler.

import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decoder from 'heic-decode';

const { source, maxPixels } = workerData;
const buffer = typeof source === 'string' ? await readFile(source) : source;
const [{ width, height, decode }] = await decoder.all({ buffer });

if (width * height > maxPixels) {
  parentPort.postMessage({ width, height });
} else {
  const { data: pixels } = await decode();
  parentPort.postMessage({ width, height, pixels }, [pixels.buffer]);
}
