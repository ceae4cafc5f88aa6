/** The HTTP server with what all routes share: cookies, headers and the shape of a refusal. */

import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { Refusal } from '@kairan/contract';
import type { Base } from '../context';
import { explain, languageOf } from '../i18n/translate';
import { refusalFor } from './failures';
import { registerSecurityHeaders } from './securityHeaders';

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalFor(error, request.log);
  void reply
    .code(refusal.status)
    .send(explain(refusal, languageOf(request.headers['accept-language'])));
}

export async function createHttpApp({ log, settings }: Base): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Request URLs can contain an invitation code or a search query.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: refuse,
  });
  await registerSecurityHeaders(app, settings);
  await app.register(cookie);
  // `fileSize` defaults to the JSON body limit, so a route passes its own to `request.file()`.
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 4096, parts: 11 } });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  return app;
}
