/** The Socket.IO server, as features use it. */

import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import type * as z from 'zod';
import type {
  ClientEventName,
  ClientEvents,
  ServerEventName,
  ServerEvents,
} from '@kairan/contract';
import { identify, type Caller } from '../access/caller';
import type { Base } from '../context';
import { check } from '../http/check';
import { refusalFor } from '../http/failures';
import { explain, languageOf } from '../i18n/translate';
import { corkWhileFlushing } from './corking';
import { createSubscriptions } from './subscriptions';

export type Realtime = ReturnType<typeof createRealtime>;

export function createRealtime(base: Base, httpServer: HttpServer) {
  const io = new Server(httpServer, {
    serveClient: false,
    pingInterval: 15_000,
    pingTimeout: 15_000,
  });
  const subscriptions = createSubscriptions(base.db);
  corkWhileFlushing(io);

  function explainTo({ handshake }: Socket, error: unknown) {
    return explain(refusalFor(error, base.log), languageOf(handshake.headers['accept-language']));
  }

  async function admit(socket: Socket) {
    const caller = await identify(base, socket.handshake.auth.token);
    socket.data = caller;
    await subscriptions.admit({ socket, caller });
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const data = explainTo(socket, error);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  return {
    /** Encodes the event once, and sends it once to each socket in any of the channels. */
    emit<Name extends ServerEventName>(
      channels: string | string[],
      name: Name,
      payload: ServerEvents[Name],
    ) {
      // Socket.IO would take an empty list to mean everyone.
      if (channels.length) io.to(channels).emit<string>(name, payload);
    },

    handle<Name extends ClientEventName>(
      name: Name,
      schema: z.ZodType<ClientEvents[Name]['payload']>,
      handler: (
        caller: Caller,
        payload: ClientEvents[Name]['payload'],
      ) => Promise<ClientEvents[Name]['answer']>,
    ) {
      async function answer(socket: Socket, payload: unknown) {
        try {
          return await handler(socket.data, check(schema, payload));
        } catch (error) {
          return { error: explainTo(socket, error) };
        }
      }
      io.on('connection', (socket) => {
        socket.on<string>(name, async (...given: unknown[]) => {
          const acknowledge = given.at(-1);
          const result = await answer(socket, given[0]);
          if (typeof acknowledge === 'function') acknowledge(result);
        });
      });
    },

    /** Await this after changing users' memberships, sessions or status, and before emitting. */
    reviewAccess: subscriptions.review,

    close: () => void io.engine.close(),
  };
}
