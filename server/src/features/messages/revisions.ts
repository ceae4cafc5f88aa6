/** How a change to stored messages reaches every device: a new `rev`, then an event. */

import { sql } from 'kysely';
import type { Message } from '@kairan/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { roomChannel } from '../../realtime/channels';
import { findMessages } from './queries';

/** Gives the changed messages, and those that quote them, the next revs. The room must be locked. */
export async function revise(trx: Db, roomId: string, messageIds: string[]): Promise<Message[]> {
  const { rows } = await sql<{ id: string }>`
    with changed as (
      select id, row_number() over (order by seq desc) - 1 as followers from messages
      where id = ${anyOf(messageIds)} or quoted_message_id = ${anyOf(messageIds)}
    ), room as (
      update rooms set rev = rev + (select count(*) from changed) where id = ${roomId} returning rev
    )
    update messages set rev = room.rev - changed.followers from changed, room
    where messages.id = changed.id returning messages.id
  `.execute(trx);
  return findMessages(
    trx,
    rows.map(({ id }) => id),
  );
}

export function announceRevisions({ realtime }: Context, messages: Message[]): void {
  for (const message of messages) {
    realtime.emit(
      roomChannel(message.roomId),
      message.deleted ? 'message:deleted' : 'message:edited',
      message,
    );
  }
}
