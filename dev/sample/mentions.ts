import type { Caller } from '../../server/src/access/caller';
import type { Db } from '../../server/src/db/database';
import { bindMentions } from '../../server/src/features/mentions/records';
import { insertHistory } from '../populate';
import type { Handle } from './towns';

const MENTION_LABEL = '@Hana Tanaka';

/** Appends an unread mention of Hana to "Typhoon 14 response". */
export async function seedSampleMention(db: Db, users: Record<Handle, Caller>) {
  const text = `${MENTION_LABEL} could you bring 40 blankets to the east gym?`;
  const room = await db
    .selectFrom('rooms')
    .select('id')
    .where('name', '=', 'Typhoon 14 response')
    .executeTakeFirstOrThrow();
  await insertHistory(db, room.id, [{ senderId: users.aoi.id, text }]);
  const message = await db
    .selectFrom('messages')
    .select(['id', 'roomId', 'text'])
    .where('text', '=', text)
    .executeTakeFirstOrThrow();
  const mentions = [{ userId: users.hana.id, start: 0, end: MENTION_LABEL.length }];
  await bindMentions(db, { ...message, mentions });
}
