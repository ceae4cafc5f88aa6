import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import parseRange from 'range-parser';
import { BYTES_PER_MB, getJpegFileName, Refusal } from '@kairan/contract';
import { getReadableAttachment } from '../../access/attachments';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';
import type { Exchange } from '../../http/router';
import {
  getAttachmentDirectory,
  getFileSize,
  getStoredPaths,
  type StoredPaths,
} from '../../storage/fileStore';

const READ_BUFFER_BYTES = 256 * 1024;
const ACCESS_CHECK_INTERVAL_BYTES = 4 * BYTES_PER_MB;
const ACCESS_CHECK_INTERVAL_MS = 1000;
const RANGE_UNSATISFIABLE = -1;

/** Returns undefined, meaning the whole file, for an absent, malformed or multi-part Range header. */
function getRequestedRange({ request, reply }: Exchange, sizeBytes: number) {
  const header = request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === RANGE_UNSATISFIABLE) {
    void reply.header('content-range', `bytes */${sizeBytes}`);
    throw new Refusal('range_not_satisfiable');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** `checkAccess` queries PostgreSQL, so a revocation on any server aborts the response. */
async function* readWhileAuthorized(
  path: string,
  range: parseRange.Range | undefined,
  checkAccess: () => Promise<unknown>,
) {
  let uncheckedBytes = 0;
  let lastCheckTime = performance.now();
  for await (const bytes of createReadStream(path, {
    ...range,
    highWaterMark: READ_BUFFER_BYTES,
  })) {
    const uncheckedMs = performance.now() - lastCheckTime;
    if (uncheckedBytes >= ACCESS_CHECK_INTERVAL_BYTES || uncheckedMs >= ACCESS_CHECK_INTERVAL_MS) {
      await checkAccess();
      lastCheckTime = performance.now();
      uncheckedBytes = 0;
    }
    uncheckedBytes += bytes.length;
    yield bytes;
  }
}

/** Sets the response's status and headers, and returns its body. */
export async function openDownload(
  { db, settings }: Context,
  call: Exchange & { caller: Caller; params: { id: string } },
  variant: keyof StoredPaths,
): Promise<Readable> {
  const checkAccess = () => getReadableAttachment(db, call.caller, call.params.id);
  const { id, storageKey, fileName, mimeType } = await checkAccess();
  const path = getStoredPaths(getAttachmentDirectory(settings, id), storageKey)[variant];
  const sizeBytes = await getFileSize(path);
  if (sizeBytes === 0) throw new Refusal('attachment_not_found');

  const range = getRequestedRange(call, sizeBytes);
  const isThumbnail = variant === 'thumbnail';
  void call.reply.code(range ? 206 : 200).headers({
    'content-type': isThumbnail ? 'image/jpeg' : mimeType,
    'content-disposition': createContentDisposition(
      isThumbnail ? getJpegFileName(fileName) : fileName,
    ),
    'content-security-policy': "default-src 'none'; sandbox",
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : sizeBytes,
    ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
  });
  return Readable.from(readWhileAuthorized(path, range, checkAccess), { objectMode: false });
}
