/** Adds the service worker and precompressed copies to the output of `expo export`. */

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist/web', import.meta.url));
const COMPRESSIBLE_FILE = /\.(html|css|m?js|json|svg|wasm)$/;
// Quality 11 takes about 20 times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Prefers the server's document, so that a reload always starts the current release.
 * Workbox copies this function's source into the worker, so it must not reference this module.
 */
async function fetchDocument({ request }) {
  const timeoutMs = 3000;
  const networkResponse = fetch(request);
  const response = await Promise.race([
    networkResponse.catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, timeoutMs)),
  ]);
  // A reverse proxy responds with 502 or 503 while the server is down.
  if (response && response.status < 500) return response;
  return (await caches.match('index.html', { ignoreSearch: true })) ?? networkResponse;
}

async function writeCompressedCopies(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  // Browsers accept Brotli only over HTTPS.
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const { warnings } = await generateSW({
  swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['index.html', 'favicon.ico', '_expo/static/**', 'assets/**'],
  // Few users need the HEIC decoder, which is as large as the rest of the app.
  globIgnores: ['**/heic-to-*.js'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  // Without this, the precache would answer `/app/` before `fetchDocument` is consulted.
  directoryIndex: null,
  ignoreURLParametersMatching: [],
  runtimeCaching: [
    { urlPattern: ({ request }) => request.destination === 'document', handler: fetchDocument },
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length) throw new Error(warnings.join('\n'));

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
    .map((fileName) => writeCompressedCopies(join(OUTPUT_DIRECTORY, fileName))),
);
