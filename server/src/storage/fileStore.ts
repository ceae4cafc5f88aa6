/**
 * The layout of FILES_DIR. Each attachment has one directory, which holds `partial` while chunks
 * arrive, then `<storageKey>` and `<storageKey>.thumbnail`. Every attempt to complete an upload has
 * its own `storageKey`, so no concurrent request can modify content that has been validated.
 */

import { constants, createWriteStream } from 'node:fs';
import { copyFile, mkdir, open, readdir, rm, stat, truncate } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { validate as isUuid } from 'uuid';
import type { Settings } from '../settings';

type Bytes = AsyncIterable<Buffer> | Iterable<Buffer>;

const SHARD_NAME_LENGTH = 2;
/** With the default of 64 KB, the socket is paused during every write to the disk. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

export function getAttachmentDirectory({ FILES_DIR }: Settings, attachmentId: string): string {
  return join(FILES_DIR, attachmentId.slice(0, SHARD_NAME_LENGTH), attachmentId);
}

export function getPartialPath(directory: string): string {
  return join(directory, 'partial');
}

export type StoredPaths = Record<'content' | 'thumbnail', string>;

export function getStoredPaths(directory: string, storageKey: string): StoredPaths {
  const content = join(directory, storageKey);
  return { content, thumbnail: `${content}.thumbnail` };
}

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

export function isDiskFullError(error: unknown): boolean {
  return hasErrorCode(error, 'ENOSPC', 'EDQUOT');
}

function ignoreMissingPath(error: unknown): undefined {
  if (!hasErrorCode(error, 'ENOENT')) throw error;
}

/** Returns 0 for a file that does not exist. */
export async function getFileSize(path: string): Promise<number> {
  const stats = await stat(path).catch(ignoreMissingPath);
  return stats?.size ?? 0;
}

async function syncPath(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** A new file survives a power failure only when each directory entry leading to it is synced. */
async function syncParentDirectories(path: string): Promise<void> {
  const attachmentDirectory = dirname(path);
  const shardDirectory = dirname(attachmentDirectory);
  await Promise.all([attachmentDirectory, shardDirectory, dirname(shardDirectory)].map(syncPath));
}

/** Writes `bytes` at `offset` without truncating the file, and resolves once they are durable. */
export async function writeDurably(path: string, bytes: Bytes, offset = 0): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o750 });
  await (await open(path, 'a', 0o640)).close();
  const options = { flags: 'r+', start: offset, flush: true, highWaterMark: WRITE_BUFFER_BYTES };
  await pipeline(bytes, createWriteStream(path, options));
  if (offset === 0) await syncParentDirectories(path);
}

/** Copies the first `sizeBytes` of `sourcePath`, and resolves once the copy is durable. */
export async function copyDurably(
  sourcePath: string,
  targetPath: string,
  sizeBytes: number,
): Promise<void> {
  await copyFile(sourcePath, targetPath, constants.COPYFILE_FICLONE);
  await truncate(targetPath, sizeBytes);
  await Promise.all([syncPath(targetPath), syncPath(dirname(targetPath))]);
}

export async function removeFiles(paths: string[]): Promise<void> {
  await Promise.all(paths.map((path) => rm(path, { force: true })));
}

/** Removes every file but those of `storageKey`. A null `storageKey` removes the directory too. */
export async function pruneDirectory(directory: string, storageKey: string | null): Promise<void> {
  if (storageKey === null) return rm(directory, { recursive: true, force: true, maxRetries: 3 });
  const fileNames = (await readdir(directory).catch(ignoreMissingPath)) ?? [];
  const obsoleteNames = fileNames.filter((fileName) => !fileName.startsWith(storageKey));
  await removeFiles(obsoleteNames.map((fileName) => join(directory, fileName)));
}

/** The ids of all attachments that have a directory. Other entries of FILES_DIR are ignored. */
export async function listStoredAttachmentIds({ FILES_DIR }: Settings): Promise<string[]> {
  const entryNames = (await readdir(FILES_DIR).catch(ignoreMissingPath)) ?? [];
  const shardNames = entryNames.filter((name) => name.length === SHARD_NAME_LENGTH);
  const shards = await Promise.all(shardNames.map((name) => readdir(join(FILES_DIR, name))));
  return shards.flat().filter(isUuid);
}
