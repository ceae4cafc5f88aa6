import { sql } from 'kysely';
import type { ReadCounts, Receipts } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, reachMessage } from '../../access/rooms';
import type { Db } from '../../db/database';
import { selectPeople } from '../people/queries';
import { countRange, type SeqRange } from './counting';

export async function getReadCounts(db: Db, caller: Caller, range: SeqRange): Promise<ReadCounts> {
  const { lastSeq } = await enterRoom(db, caller, range.roomId);
  return countRange(db, { ...range, toSeq: Math.min(range.toSeq, lastSeq) });
}

export async function getReceipts(db: Db, caller: Caller, messageId: string): Promise<Receipts> {
  const { message } = await reachMessage(db, caller, messageId);
  const firstAdvance = sql<string | null>`(
    select read_at from read_advances
    where memberships.last_read_message_seq >= ${message.seq}
      and room_id = memberships.room_id and user_id = users.id and up_to_seq >= ${message.seq}
    order by up_to_seq limit 1
  )`;
  const members = await selectPeople(db)
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select(firstAdvance.as('readAt'))
    .where('roomId', '=', message.roomId)
    .where('users.id', '!=', message.senderId)
    .orderBy('readAt')
    .orderBy('users.searchKey')
    .execute();

  const receipts: Receipts = { read: [], unread: [] };
  for (const { readAt, ...user } of members) {
    if (readAt) receipts.read.push({ user, readAt });
    else if (user.status === 'active') receipts.unread.push({ user });
  }
  return receipts;
}
