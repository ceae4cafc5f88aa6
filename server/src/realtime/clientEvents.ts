/** Runs the handlers of client events: rate limit, validation, handler, acknowledgement. */

import { Counter } from 'prom-client';
import type { Server, Socket } from 'socket.io';
import type * as z from 'zod';
import { Refusal, type ClientEventName, type ClientEvents } from '@kairan/contract';
import type { Caller } from '../access/caller';
import type { Base } from '../context';
import { check } from '../http/check';
import { mapErrorToRefusal } from '../http/failures';
import { createRateLimiter } from '../http/rateLimiter';
import { explain, languageOf } from '../i18n/translate';

type EventHandler<Name extends ClientEventName> = (
  caller: Caller,
  payload: ClientEvents[Name]['payload'],
) => Promise<ClientEvents[Name]['answer']>;

export function createRefusalBody({ log }: Base, { handshake }: Socket, error: unknown) {
  return explain(mapErrorToRefusal(error, log), languageOf(handshake.headers['accept-language']));
}

export function createEventDispatcher(base: Base, io: Server) {
  const checkRate = createRateLimiter(base.settings.USER_MESSAGES_PER_MINUTE);
  const handledEvents = new Counter({
    name: 'kairan_socket_events_total',
    help: 'Client events, by outcome: ok or a refusal code',
    labelNames: ['outcome'],
    registers: [base.metrics],
  });
  const activeHandlers = new Set<Promise<void>>();
  let isDraining = false;

  function addHandler<Name extends ClientEventName>(
    name: Name,
    schema: z.ZodType<ClientEvents[Name]['payload']>,
    handler: EventHandler<Name>,
  ) {
    async function runHandler(socket: Socket, payload: unknown) {
      const caller: Caller = socket.data;
      try {
        if (isDraining) throw new Refusal('unreachable');
        await checkRate(caller.id);
        const response = await handler(caller, check(schema, payload));
        handledEvents.inc({ outcome: 'ok' });
        return response;
      } catch (cause) {
        const error = createRefusalBody(base, socket, cause);
        handledEvents.inc({ outcome: error.code });
        return { error };
      }
    }

    io.on('connection', (socket) => {
      socket.on<string>(name, (...args: unknown[]) => {
        const acknowledge = args.at(-1);
        const activeHandler = runHandler(socket, args[0]).then((response) => {
          activeHandlers.delete(activeHandler);
          if (typeof acknowledge === 'function') acknowledge(response);
        });
        activeHandlers.add(activeHandler);
      });
    });
  }

  /** Refuses further events, and resolves when every accepted one has been acknowledged. */
  async function drainHandlers() {
    isDraining = true;
    await Promise.all(activeHandlers);
  }

  return { addHandler, drainHandlers };
}
