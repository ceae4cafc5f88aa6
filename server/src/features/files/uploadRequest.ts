/** Parses the multipart requests of the file routes. */

import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import {
  BYTES_PER_MB,
  FILE_LIMITS,
  ICON_LIMITS,
  Refusal,
  uploadFields,
  uploadHeaders,
} from '@kairan/contract';
import { check } from '../../http/check';
import { getTextFields, readFilePart } from '../../http/multipart';
import type { UploadRequest } from './uploading';

/** An upper bound for the boundaries, part headers and text fields around the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** An aborted or malformed body is the client's error, which must not be logged as the server's. */
async function* readBody(stream: Readable): AsyncGenerator<Buffer> {
  try {
    yield* stream;
  } catch (error) {
    throw new Refusal('invalid_request', { field: 'file', problem: (error as Error).message });
  }
}

export async function parseUploadRequest(request: FastifyRequest): Promise<UploadRequest> {
  const { 'content-range': range } = check(uploadHeaders, request.headers);
  // One byte over the quota, so that a size rule fails before the stream is truncated.
  const part = await readFilePart(request, FILE_LIMITS.quotaBytes + 1);
  const contentLength = Number(request.headers['content-length'] ?? 0);
  return {
    ...check(uploadFields, { fileName: part.filename, ...getTextFields(part) }),
    range: range && { start: range.firstByte, end: range.lastByte + 1 },
    declaredBytes: range?.totalBytes ?? Math.max(contentLength - MULTIPART_OVERHEAD_BYTES, 1),
    body: readBody(part.file),
  };
}

/** A browser reads the response only after it has sent the whole request body. */
export function discardRemainingBody(request: FastifyRequest): void {
  request.raw.unpipe().resume();
}

export async function readIconFile(request: FastifyRequest): Promise<Buffer> {
  const { maxFileSizeMB } = ICON_LIMITS;
  const { file } = await readFilePart(request, maxFileSizeMB * BYTES_PER_MB);
  const bytes = await buffer(readBody(file));
  if (file.truncated) throw new Refusal('file_too_large', { maxFileSizeMB });
  return bytes;
}
