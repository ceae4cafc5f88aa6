import helmet from '@fastify/helmet';
import type { FastifyInstance, onSendHookHandler } from 'fastify';
import type { Settings } from '../settings';

/** Headers that apply only to a body. They would be most of the bytes of a 204 response. */
const CONTENT_HEADER_PATTERN = /^(content-security-policy|referrer-policy|x-.+)$/;

const removeContentHeadersFrom204: onSendHookHandler = (_request, reply, _payload, done) => {
  if (reply.statusCode === 204) {
    for (const name of reply.raw.getHeaderNames()) {
      if (CONTENT_HEADER_PATTERN.test(name)) reply.raw.removeHeader(name);
    }
  }
  done();
};

export async function registerSecurityHeaders(app: FastifyInstance, { PUBLIC_URL }: Settings) {
  // Closed networks may use plain HTTP, where browsers reject or warn about the HTTPS-only headers.
  const isHttps = PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // pdf.js and the HEIC decoder compile WebAssembly in workers.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Attachments are fetched with a bearer token and displayed from object URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ['blob:'],
        frameSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'blob:', 'data:'],
        // Safari before 15.4 does not match WebSocket URLs against 'self'.
        connectSrc: ["'self'", PUBLIC_URL.replace(/^http/, 'ws'), 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // The operator's other subdomains may still use HTTP.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps && { policy: 'same-origin-allow-popups' },
    originAgentCluster: isHttps,
  });
  app.addHook('onSend', removeContentHeadersFrom204);
}
