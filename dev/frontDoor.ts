/** One address for the API, Metro's live app and the mailbox, so that cookies work as in production. */

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';

const METRO_PATHS =
  /^\/($|app\b|dev\/|node_modules\/|assets\b|_expo\/|hot\b|message(\?|$)|symbolicate|favicon)/;

interface Destinations {
  serverPort: number;
  metroPort: number;
  mailboxPage(): string;
}

export async function openFrontDoor(
  host: string,
  port: number,
  { serverPort, metroPort, mailboxPage }: Destinations,
) {
  const proxy = createProxyServer({});
  const targetOf = (url = '') => ({
    target: METRO_PATHS.test(url)
      ? `http://localhost:${metroPort}`
      : `http://127.0.0.1:${serverPort}`,
  });

  const door = createServer((request, response) => {
    if (request.url === '/mailbox')
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(mailboxPage());
    else proxy.web(request, response, targetOf(request.url)).catch(() => response.destroy());
  });
  door.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, targetOf(request.url), head).catch(() => socket.destroy());
  });
  await once(door.listen(port, host), 'listening');
}
