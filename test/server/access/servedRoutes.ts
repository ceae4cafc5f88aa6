/** Reads what a running server serves from Fastify and Socket.IO, independently of the contract. */

import { subscribe } from 'node:diagnostics_channel';
import { Socket } from 'socket.io';
import { vi } from 'vitest';
import type { Staff } from '../../support/site';

const RESERVED_SOCKET_EVENTS = ['error', 'disconnect', 'disconnecting'];

/** The returned set receives the routes of every server that starts later in this process. */
export function recordServedRoutes(): Set<string> {
  const routeNames = new Set<string>();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify derives a HEAD route, with the same hooks, from each GET route.
      if (method !== 'HEAD') routeNames.add(`${method} ${url}`);
    });
  });
  return routeNames;
}

export async function listServedEvents(user: Staff): Promise<string[]> {
  const joinSpy = vi.spyOn(Socket.prototype, 'join');
  await user.connect();
  const serverSocket = joinSpy.mock.contexts.at(-1) as Socket;
  joinSpy.mockRestore();
  return serverSocket
    .eventNames()
    .map(String)
    .filter((name) => !RESERVED_SOCKET_EVENTS.includes(name));
}
