import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import {
  byId,
  counter,
  counterInQuery,
  createCursorSchema,
  id,
  line,
  listOf,
  time,
} from '../common/fields';
import { FILE_LIMITS } from './rules';

export const attachment = z.object({
  id,
  ownerId: id,
  roomId: id,
  fileName: z.string().describe('Empty once the file is deleted'),
  mimeType: z.string(),
  sizeBytes: z.int(),
  width: z.int().nullable().describe('Upright width. Null unless the file has a thumbnail.'),
  height: z.int().nullable(),
  status: z.enum(['uploading', 'ready', 'failed', 'deleted']),
  createdAt: time,
});
export type Attachment = z.infer<typeof attachment>;

export const upload = attachment.extend({
  receivedBytes: z.int().describe('Bytes stored durably, which is the offset of the next chunk'),
});
export type Upload = z.infer<typeof upload>;

// Bidirectional overrides can make `fdp.exe` display as `exe.pdf`.
const CONTROL_CHARACTERS = /[\0-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

/** The multipart fields that precede `file`. `fileName` defaults to that part's filename. */
export const uploadFields = z.object({
  roomId: id,
  clientId: id,
  fileName: line(FILE_LIMITS.nameLength, 'file_name_too_long').overwrite((fileName) =>
    fileName.replace(CONTROL_CHARACTERS, '').replace(/[/\\]/g, '_'),
  ),
});
export type UploadFields = z.infer<typeof uploadFields>;

const contentRange = z
  .string()
  // A client that computes the range of an empty file sends `bytes 0--1/0`.
  .refine((header) => !header.endsWith('/0'), { error: 'file_empty', abort: true })
  .regex(/^bytes \d{1,15}-\d{1,15}\/\d{1,15}$/, 'expected "bytes first-last/total"')
  .transform((header) => {
    const [firstByte = 0, lastByte = 0, totalBytes = 0] = header.match(/\d+/g)?.map(Number) ?? [];
    return { firstByte, lastByte, totalBytes };
  })
  .refine(
    ({ firstByte, lastByte, totalBytes }) => firstByte <= lastByte && lastByte < totalBytes,
    'expected first <= last < total',
  );

export const uploadHeaders = z.object({ 'content-range': contentRange.optional() });

const roomFile = attachment.extend({ messageId: id, messageSeq: counter });
export type RoomFile = z.infer<typeof roomFile>;

const ownFile = attachment.extend({
  messageId: id.nullable().describe('Null until the file is sent'),
  roomKind: z.enum(['group', 'direct']),
  roomName: z.string().describe('For a direct chat the other user’s name, empty if removed'),
  isMember: z.boolean().describe('If false, roomName is the name at the time of the upload'),
});
export type OwnFile = z.infer<typeof ownFile>;

/** A cursor is `<sort value>_<attachment id>` of the previous page's last row. */
const fileCursor = createCursorSchema(z.tuple([counterInQuery, id]));
export type FileCursor = z.infer<typeof fileCursor>;

const pageQuery = z.object({ cursor: fileCursor.optional() });
const byClientId = z.object({ clientId: id });

export const filesApi = {
  upload: endpoint({
    method: 'POST',
    path: '/attachments',
    summary: 'Upload a file, or with Content-Range one chunk of it. `file` is the last part.',
    access: 'user',
    headers: uploadHeaders,
    multipart: uploadFields.partial({ fileName: true }).extend({ file: z.file() }),
    answer: upload,
  }),
  getUpload: endpoint({
    method: 'GET',
    path: '/uploads/:clientId',
    summary: 'The state of one’s own upload',
    access: 'user',
    params: byClientId,
    answer: upload,
  }),
  cancelUpload: endpoint({
    method: 'DELETE',
    path: '/uploads/:clientId',
    summary: 'Discard one’s own unsent upload. Has no effect on a sent or unknown one.',
    access: 'user',
    params: byClientId,
  }),
  download: endpoint({
    method: 'GET',
    path: '/attachments/:id',
    summary: 'The bytes of a file. Honours Range.',
    access: 'user',
    params: byId,
    headers: z.object({ range: z.string().optional() }),
    responseType: 'application/octet-stream',
  }),
  getMetadata: endpoint({
    method: 'GET',
    path: '/attachments/:id/metadata',
    summary: 'The name, type and size of a file',
    access: 'user',
    params: byId,
    answer: attachment,
  }),
  getThumbnail: endpoint({
    method: 'GET',
    path: '/attachments/:id/thumbnail',
    summary: 'A JPEG thumbnail of an image',
    access: 'user',
    params: byId,
    responseType: 'image/jpeg',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/attachments/:id',
    summary: 'Erase one’s own file. Its message remains.',
    access: 'user',
    params: byId,
  }),
  listRoomFiles: endpoint({
    method: 'GET',
    path: '/rooms/:id/attachments',
    summary: 'A room’s shared files, newest first, with their count and total size',
    access: 'user',
    params: byId,
    query: pageQuery,
    answer: listOf(roomFile).extend({ fileCount: z.int(), storageUsedBytes: z.int() }),
  }),
  listOwnFiles: endpoint({
    method: 'GET',
    path: '/me/attachments',
    summary: 'Every file that counts toward one’s quota, largest first',
    access: 'user',
    query: pageQuery,
    answer: listOf(ownFile),
  }),
};
