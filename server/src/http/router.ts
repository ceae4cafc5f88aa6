/** Serves the contract's endpoints: who may call, then what they sent, then the handler. */

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  Refusal,
  type AnswerOf,
  type CheckedInputOf,
  type Endpoint,
  type Language,
} from '@kairan/contract';
import { identify, requireAdmin, type Caller } from '../access/caller';
import type { Context } from '../context';
import { languageOf } from '../i18n/translate';
import { check } from './check';
import { createRateLimiter } from './rateLimiter';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Call<E extends Endpoint> = Exchange &
  CheckedInputOf<E> & {
    caller: E['access'] extends 'anyone' ? undefined : Caller;
    language: Language;
  };

/** An endpoint without an `answer` gives 204, or whatever stream or bytes its handler returns. */
type Result<E extends Endpoint> = 'answer' extends keyof E
  ? AnswerOf<E>
  : void | NodeJS.ReadableStream | Buffer | FastifyReply;

export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Result<E>>,
) => void;

/** How a feature adds its routes, socket handlers and jobs to a server. */
export type Mount = (route: Route, context: Context) => void | Promise<void>;

/** Many HTTP clients send a content type with every request. Fastify would parse the empty body. */
function ignoreContentTypeWithoutBody({ raw: { headers } }: FastifyRequest): void {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

/** `?beforeSeq=` is treated as an absent parameter, instead of being coerced to 0. */
function omitEmptyParameters({ query }: FastifyRequest) {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

/** Users open truncated links, so a malformed path gets `not_found` instead of a schema error. */
function parsePathParameters(endpoint: Endpoint, request: FastifyRequest) {
  if (!endpoint.params) return undefined;
  const result = endpoint.params.safeParse(request.params);
  if (!result.success) throw new Refusal('not_found');
  return result.data;
}

export function createRouter(app: FastifyInstance, context: Context): Route {
  const checkUserRate = createRateLimiter(context.settings.USER_REQUESTS_PER_MINUTE);
  const checkAnonymousRate = createRateLimiter(context.settings.ANONYMOUS_REQUESTS_PER_MINUTE);
  app.decorateRequest('caller');

  async function authorizeRequest(endpoint: Endpoint, request: FastifyRequest) {
    if (endpoint.access === 'anyone') {
      // An office shares one IP address, so a flood on one route must not block the others.
      await checkAnonymousRate(`${request.ip} ${endpoint.path}`);
      return;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.caller = await identify(context, accessToken);
    await checkUserRate(request.caller.id);
    if (endpoint.access === 'admin') requireAdmin(request.caller);
  }

  return (endpoint, handle) => {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      // Compression would remove the `Content-Length` of a download.
      compress: endpoint.answer ? undefined : false,
      // Runs before the body is parsed, so that an unauthorized request costs no parsing.
      onRequest: async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        ignoreContentTypeWithoutBody(request);
        await authorizeRequest(endpoint, request);
      },
      handler: async (request, reply) => {
        const call = {
          params: parsePathParameters(endpoint, request),
          query: endpoint.query && check(endpoint.query, omitEmptyParameters(request)),
          body: endpoint.body && check(endpoint.body, request.body ?? {}),
          caller: request.caller,
          language: languageOf(request.headers['accept-language']),
          request,
          reply,
        };
        const result: unknown = await handle(call as unknown as Parameters<typeof handle>[0]);
        return result ?? (reply.sent ? reply : reply.code(204).send());
      },
    });
  };
}
