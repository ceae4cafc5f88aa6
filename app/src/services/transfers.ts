/** Transfers of a whole file in one request. Attachments use the upload queue instead. */

import { Refusal, type Endpoint, type InputOf } from '@kairan/contract';
import type { DeviceFiles, LocalFile } from './deviceFiles';
import type { Http } from './http';

export interface RemoteFile {
  /** The path and query string on the Kairan server. */
  path: string;
  fileName: string;
}

export async function uploadFile<E extends Endpoint>(
  http: Http,
  files: DeviceFiles,
  { endpoint, input, file }: { endpoint: E; input: Omit<InputOf<E>, 'body'>; file: LocalFile },
) {
  const form = new FormData();
  form.append('file', await files.createFormPart(file));
  return http.sendForm(endpoint, input, { form });
}

export async function downloadFile(
  http: Http,
  files: DeviceFiles,
  { path, fileName }: RemoteFile,
  signal?: AbortSignal,
): Promise<LocalFile> {
  const response = await http.request(path, { signal });
  return files.createTemporaryFile(response, fileName).catch((error: unknown) => {
    // `fetch` reports a connection that closes during the body as a TypeError.
    throw error instanceof TypeError ? new Refusal('unreachable') : error;
  });
}
