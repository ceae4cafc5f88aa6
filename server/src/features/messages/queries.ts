import { sql } from 'kysely';
import {
  MESSAGE_LIMITS,
  type Message,
  type MessagePage,
  type PageRequest,
  type Quote,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom } from '../../access/rooms';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { findAttachments } from '../files/queries';
import { findPeople } from '../people/queries';
import { addReactionFields } from '../reactions/queries';
import { COUNTING_COLUMNS, withReadCounts } from '../receipts/counting';

// A quote is read from its original each time, so no copy outlives a deletion.
const QUOTE = sql<Quote | null>`(
  select json_build_object(
    'seq', original.seq, 'senderId', original.sender_id, 'deleted', original.deleted,
    'text', coalesce(
      nullif(left(original.text, ${sql.lit(MESSAGE_LIMITS.quoteLength)}), ''),
      (select file_name from attachments where id = original.attachment_ids[1]),
      ''
    )
  ) from messages original where original.id = messages.quoted_message_id
)`;

function selectMessages(db: Db) {
  return db
    .selectFrom('messages')
    .select([
      'id',
      'rev',
      'clientId',
      'senderId',
      'text',
      'mentions',
      'quotedMessageId',
      'attachmentIds',
      'circular',
      'editedAt',
      'deleted',
      'createdAt',
      QUOTE.as('quote'),
    ])
    .select(COUNTING_COLUMNS);
}

async function readMessages(db: Db, query: ReturnType<typeof selectMessages>): Promise<Message[]> {
  const rows = await withReadCounts(db, await query.execute());
  const files = await findAttachments(
    db,
    rows.flatMap((row) => row.attachmentIds),
  );
  const filesById = new Map(files.map((file) => [file.id, file]));
  return rows.map(({ circular, mentions, ...row }) => ({
    ...row,
    ...(circular && { circular }),
    ...(mentions && { mentions }),
    attachments: row.attachmentIds.flatMap((id) => filesById.get(id) ?? []),
  }));
}

/** For ids taken from something that the caller has already been allowed to see. */
export async function findMessages(db: Db, ids: string[]): Promise<Message[]> {
  return ids.length
    ? readMessages(db, selectMessages(db).where('id', '=', anyOf(ids)).orderBy('rev'))
    : [];
}

export async function getMessagePage(
  db: Db,
  caller: Caller,
  roomId: string,
  request: PageRequest,
): Promise<MessagePage> {
  // The room is read first, so the messages are at least as new as the `rev` that is promised.
  const { rev, lastSeq } = await enterRoom(db, caller, roomId);
  const inRoom = selectMessages(db).where('roomId', '=', roomId);
  const { items, next } =
    request.afterRev === undefined
      ? await readRange(db, inRoom, request, lastSeq)
      : await readChanges(db, inRoom.where('rev', '>', request.afterRev), request.limit);
  const people = await findPeople(
    db,
    items.flatMap((message) => [message.senderId, message.quote?.senderId]),
  );
  return { items: await addReactionFields(db, caller, items), next, rev, people };
}

/** `seq` has no gaps, so a page is a range that can be worked out before reading it. */
async function readRange(
  db: Db,
  inRoom: ReturnType<typeof selectMessages>,
  { beforeSeq, afterSeq, aroundSeq, limit }: PageRequest,
  lastSeq: number,
) {
  let end = lastSeq;
  if (beforeSeq !== undefined) end = beforeSeq - 1;
  if (afterSeq !== undefined) end = afterSeq + limit;
  if (aroundSeq !== undefined) end = Math.max(aroundSeq + Math.floor(limit / 2), limit);
  end = Math.min(end, lastSeq);
  const after = afterSeq ?? Math.max(end - limit, 0);

  const items = await readMessages(
    db,
    inRoom.where('seq', '>', after).where('seq', '<=', end).orderBy('seq'),
  );
  if (afterSeq !== undefined) return { items, next: end < lastSeq ? end : null };
  return { items, next: after > 0 ? after + 1 : null };
}

async function readChanges(db: Db, changed: ReturnType<typeof selectMessages>, limit: number) {
  const found = await readMessages(db, changed.orderBy('rev').limit(limit + 1));
  const next = found.length > limit ? (found[limit - 1]?.rev ?? null) : null;
  return { items: found.slice(0, limit).sort((a, b) => a.seq - b.seq), next };
}
