import { access } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from '@kairan/contract';
import { addErrorContext } from '../errorContext';

const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

function setFileHeaders(reply: FastifyReply, path: string) {
  if (basename(path).startsWith('service-worker.js'))
    void reply.header('service-worker-allowed', '/app');
  const isImmutable = CONTENT_HASH.test(basename(path));
  void reply.header(
    'cache-control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the exported app. Every page under `/app/` is the same document. */
export async function serveBrowserApp(app: FastifyInstance, root: string): Promise<void> {
  await addErrorContext(
    'The browser app is missing; run `npm run build`',
    access(join(root, 'index.html')),
  );
  for (const path of ['/', '/app']) app.get(path, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (pages) => {
      await pages.register(serveStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: setFileHeaders,
      });
      pages.setNotFoundHandler((request, reply) => {
        if (extname(request.url.replace(/\?.*/, ''))) throw new Refusal('not_found');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
