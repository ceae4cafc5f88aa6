/** An outside program: REST calls that are held to the contract, and a real socket. */

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import {
  addressOf,
  message as messageSchema,
  Refusal,
  roomsApi,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type Message,
  type ServerEventName,
  type ServerEvents,
} from '@kairan/contract';
import { until } from './until';

async function connect(url: string, token?: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload: never }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket
      .on('connect', resolve)
      .on('connect_error', (error) => reject(error.data ? Refusal.from(error.data) : error));
  });

  const heard = <Name extends ServerEventName>(name: Name): ServerEvents[Name][] =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);

  return {
    socket,
    events,
    heard,
    /** Waits for an event, which may already have come. */
    hears: <Name extends ServerEventName>(
      name: Name,
      matches: (payload: ServerEvents[Name]) => boolean = () => true,
    ) => until(() => heard(name).find(matches)),
    async send(roomId: string, text: string, more = {}): Promise<Message> {
      const { message, error } = await socket
        .timeout(30_000)
        .emitWithAck('message:send', { roomId, clientId: randomUUID(), text, ...more });
      if (error) throw Refusal.from(error);
      assert.deepEqual(message, messageSchema.parse(message));
      return message;
    },
  };
}

export function createClient(url: string, token?: string) {
  let sender: ReturnType<typeof connect> | undefined;

  const request = (path: string, init: RequestInit = {}) =>
    fetch(url + path, {
      ...init,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
    });

  /** Resolves with an answer that has exactly the contract's fields, or rejects with a `Refusal`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input = {} as InputOf<E>,
  ): Promise<AnswerOf<E>> {
    const body = 'body' in input && {
      body: JSON.stringify(input.body),
      headers: { 'content-type': 'application/json' },
    };
    const response = await request(addressOf(endpoint, input), {
      method: endpoint.method,
      ...body,
    });
    const answer = response.status === 204 ? undefined : await response.json();
    if (!response.ok) {
      const refusal = Refusal.from(answer);
      assert.equal(response.status, refusal.status);
      throw refusal;
    }
    // Under Jest, `endpoint` belongs to another realm. Cloning gives its output local prototypes.
    assert.deepEqual(answer, structuredClone(endpoint.answer?.parse(answer)));
    return answer;
  }

  return {
    request,
    call,
    connect: () => connect(url, token),

    /** Sends on a socket that is opened when first needed. */
    async send(roomId: string, text: string, more = {}) {
      if (!sender || (await sender).socket.disconnected) sender = connect(url, token);
      return (await sender).send(roomId, text, more);
    },

    createRoom: (members: { id: string }[], settings = {}) =>
      call(roomsApi.create, {
        body: {
          kind: 'group',
          name: 'Typhoon 14 response',
          memberIds: members.map(({ id }) => id),
          ...settings,
        },
      }),
  };
}
