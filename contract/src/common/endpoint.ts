/** One description of a route drives the server's checks, the app's calls and the API reference. */

import type * as z from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: 'anyone' | 'user' | 'admin';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The parts of a multipart/form-data body, for the API reference. The handler parses them. */
  multipart?: z.ZodType;
  /** The request headers that the handler reads, for the API reference. */
  headers?: z.ZodType;
  /** The JSON response. Without `answer`, `responseType` or `redirects`, the status is 204. */
  answer?: z.ZodType;
  /** The media type of a response that is not JSON, such as `text/csv`. */
  responseType?: string;
  /** The response is a 302 redirect. */
  redirects?: true;
}

export function endpoint<const E extends Endpoint>(description: E): E {
  return description;
}

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives, once checked. */
export type CheckedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type AnswerOf<E extends Endpoint> = E extends { answer: z.ZodType }
  ? z.output<E['answer']>
  : void;

type Values = Record<string, string | number | boolean | null | undefined>;

/** The path and query string of one call. */
export function addressOf<E extends Endpoint>(target: E, input: Omit<InputOf<E>, 'body'>): string {
  const { params = {}, query = {} } = input as { params?: Values; query?: Values };
  const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return given.length ? `${path}?${given.join('&')}` : path;
}
