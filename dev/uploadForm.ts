/** Upload requests and file content, for tests and benchmarks. */

import { randomBytes } from 'node:crypto';

export interface UploadFile {
  roomId: string;
  clientId: string;
  fileName: string;
  content: Buffer<ArrayBuffer>;
}

/** Incompressible bytes with a PDF signature. */
export function createPdfContent(sizeBytes: number): Buffer<ArrayBuffer> {
  const content = randomBytes(sizeBytes);
  content.write('%PDF-1.7\n');
  return content;
}

/** The `fetch` options for `POST /attachments`. `range` is [start, end), or absent for the whole file. */
export function createUploadInit(
  { roomId, clientId, fileName, content }: UploadFile,
  range?: [start: number, end: number],
) {
  const body = new FormData();
  body.set('roomId', roomId);
  body.set('clientId', clientId);
  body.set('file', new Blob([content.subarray(range?.[0], range?.[1])]), fileName);
  const headers: Record<string, string> = {};
  if (range) headers['content-range'] = `bytes ${range[0]}-${range[1] - 1}/${content.length}`;
  return { method: 'POST', body, headers };
}
