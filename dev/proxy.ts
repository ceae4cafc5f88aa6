/** One origin for the API, Metro and the local stand-ins, so that cookies work as in production. */

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { HTML_HEADERS } from './htmlPage';
import { PUSH_RELAY_PATH } from './push/relayPath';

const METRO_PATHS =
  /^\/(app\b|dev\/|node_modules\/|assets\b|_expo\/|hot\b|message(\?|$)|symbolicate|favicon)/;

interface ProxyTargets {
  serverPort: number;
  metroPort: number;
  pushRelayPort: number;
  renderMailbox(): string;
}

function getTargetUrl(targets: ProxyTargets, path = ''): string {
  if (METRO_PATHS.test(path)) return `http://localhost:${targets.metroPort}`;
  if (path.startsWith(PUSH_RELAY_PATH)) return `http://127.0.0.1:${targets.pushRelayPort}`;
  return `http://127.0.0.1:${targets.serverPort}`;
}

export async function startProxy(host: string, port: number, targets: ProxyTargets) {
  const proxy = createProxyServer({});
  const server = createServer((request, response) => {
    if (request.url === '/') return response.writeHead(302, { location: '/app/' }).end();
    if (request.url === '/mailbox')
      return response.writeHead(200, HTML_HEADERS).end(targets.renderMailbox());
    const target = getTargetUrl(targets, request.url);
    return proxy.web(request, response, { target }).catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    const target = getTargetUrl(targets, request.url);
    proxy.ws(request, socket, { target }, head).catch(() => socket.destroy());
  });

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is already in use. Stop the process that listens on it, or choose another port:\n  PORT=${port + 1} npm run dev`,
    );
  });
}
