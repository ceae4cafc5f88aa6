/**
 * `users.storageUsedBytes` is the sum of `sizeBytes` over the user's attachments. Both change in one
 * transaction that holds the user's row. The lock order is room, user, attachment.
 */

import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { userChannel } from '../../realtime/channels';

/** Serializes the user's storage changes until the transaction ends. Returns `storageUsedBytes`. */
export async function lockStorageUsage(trx: Db, userId: string): Promise<number> {
  const { storageUsedBytes } = await trx
    .selectFrom('users')
    .select('storageUsedBytes')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return storageUsedBytes;
}

export async function adjustStorageUsage(
  trx: Db,
  userId: string,
  deltaBytes: number,
): Promise<void> {
  if (deltaBytes === 0) return;
  await trx
    .updateTable('users')
    .set((eb) => ({ storageUsedBytes: eb('storageUsedBytes', '+', deltaBytes) }))
    .where('id', '=', userId)
    .execute();
}

export function emitStorageChanged({ realtime }: Context, userId: string): void {
  realtime.emit(userChannel(userId), 'storage:changed', {});
}
