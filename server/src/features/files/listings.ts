/** The paged file lists: a room's shared files, and "My files". */

import { sql, type SqlBool } from 'kysely';
import { FILE_LIMITS, type FileCursor } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom } from '../../access/rooms';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import { selectAttachments } from './queries';

/** Both lists are in descending order of (`sortColumn`, id). */
function isAfterCursor(sortColumn: 'messageSeq' | 'sizeBytes', cursor: FileCursor | undefined) {
  if (!cursor) return sql<SqlBool>`true`;
  return sql<SqlBool>`(${sql.ref(sortColumn)}, attachments.id) < (${sql.join(cursor)})`;
}

export async function listRoomFiles(db: Db, caller: Caller, roomId: string, cursor?: FileCursor) {
  await enterRoom(db, caller, roomId);
  const sharedFiles = selectAttachments(db)
    .where('roomId', '=', roomId)
    .where('status', '=', 'ready')
    .where('messageId', 'is not', null);
  const [rows, totals] = await Promise.all([
    sharedFiles
      .select(['messageId', 'messageSeq'])
      .$narrowType<{ messageId: string; messageSeq: number }>()
      .where(isAfterCursor('messageSeq', cursor))
      .orderBy('messageSeq', 'desc')
      .orderBy('id', 'desc')
      .limit(FILE_LIMITS.page + 1)
      .execute(),
    sharedFiles
      .clearSelect()
      .select([
        sql<number>`count(*)`.as('fileCount'),
        sql<number>`coalesce(sum(size_bytes), 0)::bigint`.as('storageUsedBytes'),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  return { ...pageOf(rows, FILE_LIMITS.page, (row) => `${row.messageSeq}_${row.id}`), ...totals };
}

const IS_MEMBER = sql<boolean>`exists (
  select from memberships where room_id = rooms.id and user_id = attachments.owner_id
)`;

const ROOM_NAME = sql<string>`coalesce(case
  when rooms.kind = 'direct' then (
    select display_name from users where id = any(rooms.direct_pair) and id <> attachments.owner_id
  )
  when ${IS_MEMBER} then rooms.name
  else attachments.room_name_at_upload
end, '')`;

export async function listOwnFiles(db: Db, caller: Caller, cursor?: FileCursor) {
  const rows = await selectAttachments(db)
    .innerJoin('rooms', 'rooms.id', 'attachments.roomId')
    .select([
      'messageId',
      'rooms.kind as roomKind',
      ROOM_NAME.as('roomName'),
      IS_MEMBER.as('isMember'),
    ])
    .where('attachments.ownerId', '=', caller.id)
    .where('attachments.status', '<>', 'deleted')
    .where(isAfterCursor('sizeBytes', cursor))
    .orderBy('sizeBytes', 'desc')
    .orderBy('attachments.id', 'desc')
    .limit(FILE_LIMITS.page + 1)
    .execute();
  return pageOf(rows, FILE_LIMITS.page, (row) => `${row.sizeBytes}_${row.id}`);
}
