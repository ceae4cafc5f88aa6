/** Icons are small, so they are stored in PostgreSQL and change atomically with `users.iconUrl`. */

import { randomUUID } from 'node:crypto';
import { addressOf, iconsApi, Refusal, type IconSize } from '@kairan/contract';
import type { Db } from '../../db/database';

export async function eraseUserIcon(trx: Db, userId: string): Promise<void> {
  await trx.updateTable('users').set({ iconUrl: null }).where('id', '=', userId).execute();
  await trx.deleteFrom('userIcons').where('userId', '=', userId).execute();
}

/** Returns the new `iconUrl`. The previous URL stops resolving. */
export async function replaceUserIcon(
  trx: Db,
  userId: string,
  images: Record<IconSize, Buffer>,
): Promise<string> {
  const id = randomUUID();
  const iconUrl = addressOf(iconsApi.get, { params: { id }, query: {} });
  await eraseUserIcon(trx, userId);
  await trx
    .insertInto('userIcons')
    .values({ id, userId, ...images })
    .execute();
  // The user may have been removed while the request body was arriving.
  await trx
    .updateTable('users')
    .set({ iconUrl })
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('signed_out'));
  return iconUrl;
}

export async function getIconImage(db: Db, id: string, size: IconSize): Promise<Buffer> {
  const icon = await db
    .selectFrom('userIcons')
    .select(size)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return icon[size];
}
