/** HTTP requests that `fetch` would normalize or refuse to send. */

import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';

/** A response that takes longer counts as a hang. */
export const RESPONSE_TIMEOUT_MS = 30_000;

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

export async function convertToRawRequest(request: Request): Promise<RawRequest> {
  const { pathname, search } = new URL(request.url);
  return {
    method: request.method,
    path: pathname + search,
    headers: Object.fromEntries(request.headers),
    body: Buffer.from(await request.arrayBuffer()),
  };
}

/** Connects only to `serverUrl`, whatever the path and headers contain, and follows no redirect. */
export async function sendRawRequest(serverUrl: string, { body, headers, ...options }: RawRequest) {
  const request = sendHttpRequest(serverUrl, {
    ...options,
    headers: { ...headers, 'content-length': body.length },
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, body: await text(response) };
}

export function formatRawRequest({ method, path, headers, body }: RawRequest): string {
  return JSON.stringify({ method, path, headers, body: body.toString('latin1', 0, 2000) });
}
