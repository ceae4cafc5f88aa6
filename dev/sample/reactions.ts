import type { Caller } from '../../server/src/access/caller';
import type { Db } from '../../server/src/db/database';
import { writeReactions } from '../../server/src/features/reactions/records';
import type { Handle } from './towns';

const SAMPLE_REACTIONS: [textPrefix: string, emoji: string, handles: Handle[]][] = [
  ['The evacuation advisory is out', '👀', ['hana', 'aoi', 'takahashi']],
  ['西公民館を開設しました', '👍', ['ken', 'aoi']],
  ['西公民館を開設しました', '🙏', ['ken']],
  ['Network work on Saturday', '✅', ['ken', 'riku', 'emi']],
];

/** Call after seeding the conversations. */
export async function seedSampleReactions(db: Db, users: Record<Handle, Caller>) {
  for (const [textPrefix, emoji, handles] of SAMPLE_REACTIONS) {
    const { id } = await db
      .selectFrom('messages')
      .select('id')
      .where('text', '^@', textPrefix)
      .executeTakeFirstOrThrow();
    const requests = handles.map((handle) => ({ userId: users[handle].id, emoji, reacted: true }));
    await writeReactions(db, id, requests);
  }
}
