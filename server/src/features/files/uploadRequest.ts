/** Parses the multipart requests of the file routes. */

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
import { getTextFields, readFileBuffer, readFileChunks, readFilePart } from '../../http/multipart';
import type { UploadRequest } from './uploading';

/** An upper bound for the boundaries, part headers and text fields around the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export async function parseUploadRequest(request: FastifyRequest): Promise<UploadRequest> {
  const { 'content-range': range } = check(uploadHeaders, request.headers);
  // One byte over the quota, so that a size rule fails before the stream is truncated.
  const part = await readFilePart(request, FILE_LIMITS.quotaBytes + 1);
  const contentLength = Number(request.headers['content-length'] ?? 0);
  return {
    ...check(uploadFields, { fileName: part.filename, ...getTextFields(part) }),
    range: range && { start: range.firstByte, end: range.lastByte + 1 },
    declaredBytes: range?.totalBytes ?? Math.max(contentLength - MULTIPART_OVERHEAD_BYTES, 1),
    body: readFileChunks(part),
  };
}

/** A browser reads the response only after it has sent the whole request body. */
export function discardRemainingBody(request: FastifyRequest): void {
  request.raw.unpipe().resume();
}

export function readIconFile(request: FastifyRequest): Promise<Buffer> {
  const { maxFileSizeMB } = ICON_LIMITS;
  const sizeRefusal = new Refusal('file_too_large', { maxFileSizeMB });
  return readFileBuffer(request, maxFileSizeMB * BYTES_PER_MB, sizeRefusal);
}
