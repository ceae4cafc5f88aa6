import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Uploads `content` as a text file, or as the chunk of one that `contentRange` names. */
export async function uploadText(
  client,
  roomId: string,
  content: string,
  { clientId = randomUUID(), contentRange = '' } = {},
) {
  const body = new FormData();
  body.set('roomId', roomId);
  body.set('clientId', clientId);
  body.set('file', new Blob([content]), 'memo.txt');
  const headers = contentRange ? { 'content-range': contentRange } : {};
  const response = await client.request('/attachments', { method: 'POST', body, headers });
  expect(response.status).toBe(200);
  return response.json();
}

export async function downloadText(client, attachmentId: string): Promise<string> {
  return (await client.request(`/attachments/${attachmentId}`)).text();
}
