import { randomUUID } from 'node:crypto';
import type { Caller } from '../../server/src/access/caller';
import type { Db } from '../../server/src/db/database';
import { storeAnswers } from '../../server/src/features/circulars/answers';
import { insertCircular } from '../../server/src/features/circulars/lifecycle';
import { insertHistory } from '../populate';
import type { Handle } from './towns';

const TEXT = 'Typhoon 14 safety check: please answer as soon as you can.';
const CHOICES = ['Safe and can come in', 'Safe but cannot come in', 'Need help'];
const ANSWERS: [recipient: Handle, choice: number][] = [
  ['aoi', 0],
  ['riku', 0],
  ['takahashi', 0],
  ['emi', 1],
  ['kobayashi', 2],
];

/** Ken sends a safety check to "All staff". Hana and Yui have not answered. */
export async function seedSafetyCheck(db: Db, users: Record<Handle, Caller>): Promise<void> {
  const room = await db
    .selectFrom('rooms')
    .select('id')
    .where('name', '=', 'All staff')
    .executeTakeFirstOrThrow();
  const createdAt = new Date(Date.now() - 30 * 60_000);
  await insertHistory(db, room.id, [{ senderId: users.ken.id, text: TEXT, createdAt }]);
  const message = await db
    .selectFrom('messages')
    .select(['id', 'roomId', 'senderId'])
    .where('text', '=', TEXT)
    .executeTakeFirstOrThrow();

  await insertCircular(db, message, { dueAt: null, choices: CHOICES, urgentChoice: 2 });
  await storeAnswers(
    db,
    ANSWERS.map(([handle, choice]) => ({
      messageId: message.id,
      userId: users[handle].id,
      sessionId: randomUUID(),
      choice,
      ageMs: 0,
    })),
  );
}
