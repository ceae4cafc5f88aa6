/** The HTTP server with what all routes share: limits, headers, parsers and the shape of a refusal. */

import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { MAX_PAYLOAD_BYTES, Refusal } from '@kairan/contract';
import type { Base } from '../context';
import { explain, languageOf } from '../i18n/translate';
import { serveAppLinks } from './appLinks';
import { mapErrorToRefusal } from './failures';
import { serveOpenApi } from './openApi';
import { addRequestTelemetry } from './requestTelemetry';
import { registerSecurityHeaders } from './securityHeaders';

/** An idle timeout. A limit on the total duration would abort a large upload on a slow link. */
const IDLE_TIMEOUT_MS = 300_000;

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = mapErrorToRefusal(error, request.log);
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  void reply
    .code(refusal.status)
    .send(explain(refusal, languageOf(request.headers['accept-language'])));
}

export async function createHttpApp(base: Base): Promise<FastifyInstance> {
  const { log, settings } = base;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Request URLs can contain an invitation code or a search query.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendRefusal,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_PAYLOAD_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    // Fastify's own 503 body is not a refusal. The response has `Connection: close` either way.
    return503OnClosing: false,
  });
  addRequestTelemetry(app, base);
  await registerSecurityHeaders(app, settings);
  await app.register(cookie);
  // `fileSize` defaults to the JSON body limit, so a route passes its own to `request.file()`.
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 4096, parts: 11 } });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not_found'), request, reply));
  await serveOpenApi(app, settings);
  serveAppLinks(app, settings);
  return app;
}
