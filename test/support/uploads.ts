/** Uploads and downloads over REST, and inspection of FILES_DIR. */

import { createHash, randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { peopleApi, Refusal, upload, type Upload } from '@kairan/contract';
import { createPdfContent, createUploadInit, type UploadFile } from '../../dev/uploadForm';
import type { Site, Staff } from './site';

/** A PDF of `sizeBytes` unless `fileName` and `content` say otherwise. */
export function createFile(
  room: { id: string },
  { sizeBytes = 1000, ...overrides }: Partial<UploadFile> & { sizeBytes?: number } = {},
): UploadFile {
  return {
    roomId: room.id,
    clientId: randomUUID(),
    fileName: 'report.pdf',
    content: createPdfContent(sizeBytes),
    ...overrides,
  };
}

async function requireSuccess(response: Response): Promise<Response> {
  if (!response.ok) throw Refusal.from(await response.json());
  return response;
}

export async function postUpload(user: Staff, init: RequestInit): Promise<Upload> {
  const response = await requireSuccess(await user.request('/attachments', init));
  return upload.strict().parse(await response.json());
}

export function uploadFile(user: Staff, file: UploadFile, range?: [number, number]) {
  return postUpload(user, createUploadInit(file, range));
}

export async function sendFile(user: Staff, file: UploadFile) {
  const attachment = await uploadFile(user, file);
  return {
    attachment,
    message: await user.send(file.roomId, '', { attachmentIds: [attachment.id] }),
  };
}

/** Sends the first half of an upload request's body, and withholds the rest until `finish`. */
export async function startStalledUpload(user: Staff, file: UploadFile, range?: [number, number]) {
  const init = createUploadInit(file, range);
  const encodedForm = new Response(init.body);
  const bytes = await encodedForm.bytes();
  const splitIndex = Math.floor(bytes.length / 2);
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const abortController = new AbortController();
  const result = postUpload(user, {
    method: init.method,
    headers: {
      ...init.headers,
      ...Object.fromEntries(encodedForm.headers),
      'content-length': String(bytes.length),
    },
    body: readable,
    duplex: 'half',
    signal: abortController.signal,
  });
  await writer.write(bytes.subarray(0, splitIndex));
  return {
    async finish() {
      await writer.write(bytes.subarray(splitIndex));
      await writer.close();
      return result;
    },
    async abort() {
      abortController.abort();
      await Promise.allSettled([result]);
    },
  };
}

export async function downloadBytes(user: Pick<Staff, 'request'>, path: string): Promise<Buffer> {
  const response = await requireSuccess(await user.request(path));
  return Buffer.from(await response.arrayBuffer());
}

export function computeChecksum(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function downloadChecksum(user: Staff, attachmentId: string): Promise<string> {
  return computeChecksum(await downloadBytes(user, `/attachments/${attachmentId}`));
}

export async function getStorageUsedBytes(user: Staff): Promise<number> {
  return (await user.call(peopleApi.me)).storageUsedBytes;
}

/** The files in FILES_DIR that belong to any attachment that `owner` has had. */
export async function listStoredFiles(site: Site, owner: Staff) {
  const rows = await site.db
    .selectFrom('attachments')
    .select('id')
    .where('ownerId', '=', owner.id)
    .execute();
  const attachmentIds = new Set(rows.map(({ id }) => id));
  const entries = await readdir(site.environment.FILES_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  const paths = entries
    .filter((entry) => entry.isFile() && attachmentIds.has(basename(entry.parentPath)))
    .map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(paths.map(async (path) => ({ path, sizeBytes: (await stat(path)).size })));
}
