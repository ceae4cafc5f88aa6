import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import type { Sheet } from 'read-excel-file/node';
import { isRefusal, Refusal, ROSTER_LIMITS } from '@kairan/contract';
import { findHeaderIndex } from './header';

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;
const WORKER_HEAP_LIMIT_MB = 384;

/** One worker at a time, so that concurrent imports cannot multiply `WORKER_HEAP_LIMIT_MB`. */
const limitConcurrency = pLimit(1);

// Inline, because the production server is bundled into a single file.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const readWorkbook = require(workerData.modulePath);
  readWorkbook(Buffer.from(workerData.bytes)).then((sheets) => parentPort.postMessage(sheets));
`;

/** Sums the entry sizes in the ZIP directory without inflating any entry. */
function getUncompressedSize(bytes: Buffer): number {
  let totalSize = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      totalSize += originalSize;
      return false;
    },
  });
  return totalSize;
}

/**
 * read-excel-file allocates a dense grid, so one stray cell at XFD1048576 exhausts any heap.
 * In a worker with a heap limit, that terminates the worker instead of the server.
 */
async function readSheetsInWorker(bytes: Buffer): Promise<Sheet[]> {
  const modulePath = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { modulePath, bytes },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  const [sheets] = await once(worker, 'message');
  return sheets;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const tooLarge = new Refusal('roster_too_large', ROSTER_LIMITS);
  try {
    if (getUncompressedSize(bytes) > MAX_UNCOMPRESSED_BYTES) throw tooLarge;
    return await limitConcurrency(readSheetsInWorker, bytes);
  } catch (error) {
    if (isRefusal(error)) throw error;
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isOutOfMemory ? tooLarge : new Refusal('roster_unreadable');
  }
}

/** Returns the rows of the only sheet with a roster header, or no rows if there is none. */
export async function readXlsxRows(bytes: Buffer): Promise<string[][]> {
  const sheets = (await readSheets(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells) => cells.map((cell) => String(cell ?? ''))),
  }));
  const rosters = sheets.filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (rosters.length > 1) {
    const sheetNames = rosters.map(({ name }) => name).join(', ');
    throw new Refusal('roster_multiple_sheets', { sheetNames });
  }
  return rosters[0]?.rows ?? [];
}
