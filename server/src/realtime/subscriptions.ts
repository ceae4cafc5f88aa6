/**
 * Keeps each socket's channels equal to its user's memberships in the database. Handshakes and
 * later reviews share one queue, so an older query result can never overwrite a newer one.
 */

import { sql } from 'kysely';
import type { Socket } from 'socket.io';
import { MAX_SOCKETS_PER_USER, Refusal } from '@kairan/contract';
import { liveSessions, type Caller } from '../access/caller';
import { createBatcher } from '../db/batcher';
import type { Db } from '../db/database';
import { anyOf } from '../db/expressions';
import { municipalityChannel, roomChannel, userChannel } from './channels';

interface Subscriber {
  socket: Socket;
  caller: Caller;
}

export type Subscriptions = ReturnType<typeof createSubscriptions>;

function setChannels({ socket, caller }: Subscriber, roomIds: string[]) {
  const channels = new Set([
    socket.id,
    userChannel(caller.id),
    municipalityChannel(caller.municipalityId),
    ...roomIds.map(roomChannel),
  ]);
  for (const channel of socket.rooms) if (!channels.has(channel)) void socket.leave(channel);
  void socket.join([...channels]);
}

export function createSubscriptions(db: Db) {
  const subscribersByUser = new Map<string, Set<Subscriber>>();

  const queue = createBatcher<Subscriber, boolean>({
    maxSize: 500,
    async run(batch) {
      const sessions = await liveSessions(db)
        .select([
          'sessions.id',
          sql<
            string[]
          >`to_json(array(select room_id from memberships where user_id = users.id))`.as('roomIds'),
        ])
        .where('sessions.id', '=', anyOf(batch.map(({ caller }) => caller.sessionId)))
        .execute();
      const roomsBySession = new Map(sessions.map(({ id, roomIds }) => [id, roomIds]));
      return batch.map((subscriber) => {
        const roomIds = roomsBySession.get(subscriber.caller.sessionId);
        if (roomIds) setChannels(subscriber, roomIds);
        else subscriber.socket.disconnect(true);
        return roomIds !== undefined;
      });
    },
  });

  function removeSubscriber(subscriber: Subscriber) {
    const subscribers = subscribersByUser.get(subscriber.caller.id);
    subscribers?.delete(subscriber);
    if (!subscribers?.size) subscribersByUser.delete(subscriber.caller.id);
  }

  async function addSubscriber(subscriber: Subscriber) {
    const { socket, caller } = subscriber;
    const subscribers = subscribersByUser.get(caller.id) ?? new Set();
    if (subscribers.size >= MAX_SOCKETS_PER_USER) throw new Refusal('too_many_requests');
    subscribersByUser.set(caller.id, subscribers.add(subscriber));
    socket.once('disconnect', () => removeSubscriber(subscriber));

    let hasSession = false;
    try {
      hasSession = await queue.add(subscriber);
    } finally {
      // A socket that does not complete its handshake emits no `disconnect`.
      if (!hasSession || socket.conn.readyState !== 'open') removeSubscriber(subscriber);
    }
    if (!hasSession) throw new Refusal('signed_out');
  }

  /** Never rejects: a socket whose access cannot be read is closed, and checked when it reconnects. */
  async function reviewUsers(userIds: string[]) {
    const reviews = userIds
      .flatMap((userId) => [...(subscribersByUser.get(userId) ?? [])])
      .map((subscriber) => queue.add(subscriber).catch(() => subscriber.socket.conn.close()));
    await Promise.all(reviews);
  }

  return {
    addSubscriber,
    reviewUsers,
    reviewAll: () => reviewUsers([...subscribersByUser.keys()]),
  };
}
