/**
 * Keeps each socket's channels equal to what the database says its user may hear. Connecting and
 * every later change share one queue, so an older reading can never overwrite a newer one.
 */

import { sql } from 'kysely';
import type { Socket } from 'socket.io';
import { Refusal } from '@kairan/contract';
import { liveSessions, type Caller } from '../access/caller';
import { createBatcher } from '../db/batcher';
import type { Db } from '../db/database';
import { anyOf } from '../db/expressions';
import { municipalityChannel, roomChannel, userChannel } from './channels';

interface Listener {
  socket: Socket;
  caller: Caller;
}

function tune({ socket, caller }: Listener, roomIds: string[]) {
  const wanted = new Set([
    socket.id,
    userChannel(caller.id),
    municipalityChannel(caller.municipalityId),
    ...roomIds.map(roomChannel),
  ]);
  for (const channel of socket.rooms) if (!wanted.has(channel)) void socket.leave(channel);
  void socket.join([...wanted]);
}

export function createSubscriptions(db: Db) {
  const listeners = new Set<Listener>();

  const queue = createBatcher<Listener, boolean>({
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
      return batch.map((listener) => {
        const roomIds = roomsBySession.get(listener.caller.sessionId);
        if (roomIds) tune(listener, roomIds);
        else listener.socket.disconnect(true);
        return roomIds !== undefined;
      });
    },
  });

  return {
    async admit(listener: Listener) {
      listeners.add(listener);
      listener.socket.conn.once('close', () => listeners.delete(listener));
      const isLive = await queue.add(listener);
      if (listener.socket.conn.readyState === 'closed') listeners.delete(listener);
      if (!isLive) throw new Refusal('signed_out');
    },

    async review(userIds: string[]) {
      const concerned = new Set(userIds);
      const reviews = [...listeners]
        .filter(({ caller }) => concerned.has(caller.id))
        // A socket whose rights cannot be read is cut, and is checked afresh when it reconnects.
        .map((listener) => queue.add(listener).catch(() => listener.socket.conn.close()));
      await Promise.all(reviews);
    },
  };
}
