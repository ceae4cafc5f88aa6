import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '@kairan/contract';

/** Serves the exported app. Every page under `/app/` is the same document. */
export async function serveBrowserApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (pages) => {
      await pages.register(serveStatic, { root });
      pages.setNotFoundHandler((request, reply) => {
        if (extname(request.url.replace(/\?.*/, ''))) throw new Refusal('not_found');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
