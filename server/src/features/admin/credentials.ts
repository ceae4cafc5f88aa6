import type { Db } from '../../db/database';

/** Whether the user has ever completed an invitation. */
export async function hasCredentials(trx: Db, userId: string): Promise<boolean> {
  const { passwordHash } = await trx
    .selectFrom('users')
    .select('passwordHash')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return passwordHash !== null;
}

export async function eraseCredentials(trx: Db, userId: string): Promise<void> {
  await trx.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
}
