import { addressOf, filesApi, iconsApi, type UploadFields } from '@kairan/contract';
import type { ByteRange } from './deviceFiles';
import type { Http } from './http';

export interface Chunk {
  upload: UploadFields & { sizeBytes: number };
  range: ByteRange;
  part: Blob;
}

export function uploadChunk(http: Http, { upload, range, part }: Chunk, signal: AbortSignal) {
  const form = new FormData();
  form.append('roomId', upload.roomId);
  form.append('clientId', upload.clientId);
  form.append('fileName', upload.fileName);
  form.append('file', part);
  const headers = { 'content-range': `bytes ${range.start}-${range.end - 1}/${upload.sizeBytes}` };
  return http.sendForm(filesApi.upload, {}, { form, headers, signal });
}

export const cancelUpload = (http: Http, clientId: string) =>
  http.call(filesApi.cancelUpload, { params: { clientId } });

export const fetchAttachment = (http: Http, id: string) =>
  http.call(filesApi.getMetadata, { params: { id } });

export const deleteAttachment = (http: Http, id: string) =>
  http.call(filesApi.remove, { params: { id } });

export const fetchRoomFiles = (http: Http, roomId: string, cursor?: string) =>
  http.call(filesApi.listRoomFiles, { params: { id: roomId }, query: { cursor } });

export const fetchOwnFiles = (http: Http, cursor?: string) =>
  http.call(filesApi.listOwnFiles, { query: { cursor } });

export const deleteIcon = (http: Http) => http.call(iconsApi.remove, {});

export const getDownloadPath = (id: string) => addressOf(filesApi.download, { params: { id } });

export const getThumbnailPath = (id: string) =>
  addressOf(filesApi.getThumbnail, { params: { id } });
