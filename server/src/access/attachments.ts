import { Refusal } from '@kairan/contract';
import type { Db } from '../db/database';
import { liveSessions, type Caller } from './caller';
import { roomsOf } from './rooms';

/**
 * A file is readable by its owner and, once sent, by the members of its room. The session is part
 * of the condition because a download in progress repeats this query.
 */
export function getReadableAttachment(db: Db, caller: Caller, attachmentId: string) {
  const session = liveSessions(db)
    .select('sessions.id')
    .where('sessions.id', '=', caller.sessionId);
  const roomIds = roomsOf(db, caller).select('rooms.id');
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', attachmentId)
    .where('status', '=', 'ready')
    .where((eb) => eb.exists(session))
    .where((eb) =>
      eb.or([
        eb('ownerId', '=', caller.id),
        eb.and([
          eb('messageId', 'is not', null),
          eb.exists(roomIds.where('rooms.id', '=', eb.ref('attachments.roomId'))),
        ]),
      ]),
    )
    .$narrowType<{ storageKey: string }>()
    .executeTakeFirstOrThrow(() => new Refusal('attachment_not_found'));
}
