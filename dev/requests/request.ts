/** The shape of a request builder, and how its input is sent. */
import { addressOf, type Endpoint, type InputOf } from '@kairan/contract';

export interface RequestExtras {
  /** The parts of a multipart body, in order. */
  form?: Record<string, string | File>;
  headers?: Record<string, string>;
  /** For a route that reads query parameters that its endpoint does not declare. */
  query?: object;
}

export interface RequestInput extends RequestExtras {
  params?: object;
  body?: unknown;
}

export interface Connection {
  url: string;
  accessToken?: string;
}

export function getRouteName({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

function encodeBody({ body, form }: RequestInput) {
  if (!form) return body === undefined ? undefined : JSON.stringify(body);
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) formData.set(name, value);
  return formData;
}

/** Redirects are not followed, so `fetch` contacts only `url`. */
export function createRequest(
  { url, accessToken }: Connection,
  endpoint: Endpoint,
  input: RequestInput,
): Request {
  return new Request(url + addressOf(endpoint, input as InputOf<Endpoint>), {
    method: endpoint.method,
    redirect: 'manual',
    body: encodeBody(input),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(input.body !== undefined && { 'content-type': 'application/json' }),
      ...input.headers,
    },
  });
}
