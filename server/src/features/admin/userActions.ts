/** Changing, suspending, restoring, removing and signing out one user. */

import { Refusal, type ManagedUser, type RoomDetails, type UserUpdate } from '@kairan/contract';
import type { Base, Context } from '../../context';
import type { Db } from '../../db/database';
import { eraseAuditedNames, recordAuditEntry } from '../audit/actions';

import { eraseCredentials, hasCredentials } from '../auth/accounts';
import { voidCodes } from '../auth/mailedCodes';
import { deleteUserSessions } from '../auth/sessions';
import { eraseUserIcon } from '../files/iconRecords';
import { enqueueMentionRename } from '../mentions/renameJob';
import { announcePeople } from '../people/actions';
import { nameColumns } from '../people/names';
import { announceRooms, settleRooms } from '../rooms/details';
import { lockUserRooms } from '../rooms/locks';
import { enqueueInvitations } from './invitationMail';
import { getManagedUser } from './queries';
import { runAdminTransaction, selectActiveAdmins, type Actor } from './transaction';
import { mergeAttributes, updateAttributes } from './userAttributes';

/**
 * Runs `mutate` with the user and their rooms locked. If it changes the user's status, the owner
 * and member count of each room are recomputed. Events are emitted after the commit.
 */
async function mutateUser(
  context: Context,
  actor: Actor,
  userId: string,
  mutate: (trx: Db, user: ManagedUser) => Promise<void>,
): Promise<void> {
  const rooms = await runAdminTransaction<RoomDetails[]>(context.db, actor, async (trx) => {
    await lockUserRooms(trx, userId);
    const user = await getManagedUser(trx, actor.municipalityId, userId, { lock: true });
    await mutate(trx, user);

    const { status } = await trx
      .selectFrom('users')
      .select('status')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await selectActiveAdmins(trx, actor.municipalityId).executeTakeFirstOrThrow(
      () => new Refusal('last_admin'),
    );
    // The second read includes rooms that the user entered before their row was locked.
    return status === user.status ? [] : settleRooms(trx, await lockUserRooms(trx, userId));
  });
  await context.realtime.reviewAccess([userId]);
  await announceRooms(context, rooms);
  await announcePeople(context, actor.municipalityId, [userId]);
}

async function suspendUser(trx: Db, actor: Actor, userId: string): Promise<void> {
  await trx.updateTable('users').set({ status: 'suspended' }).where('id', '=', userId).execute();
  await deleteUserSessions(trx, userId);
  await voidCodes(trx, userId);
  await recordAuditEntry(trx, { ...actor, action: 'user_suspended', targetUserId: userId });
}

/** A user without credentials returns to `invited`, with a new code in place of the voided one. */
async function restoreUser(base: Base, trx: Db, actor: Actor, userId: string): Promise<void> {
  const status = (await hasCredentials(trx, userId)) ? 'active' : 'invited';
  await trx.updateTable('users').set({ status }).where('id', '=', userId).execute();
  if (status === 'invited') await enqueueInvitations(base, trx, [userId]);
  await recordAuditEntry(trx, { ...actor, action: 'user_restored', targetUserId: userId });
}

export async function updateUser(
  context: Context,
  actor: Actor,
  userId: string,
  { status, ...patch }: UserUpdate,
): Promise<ManagedUser> {
  await mutateUser(context, actor, userId, async (trx, user) => {
    const next = mergeAttributes(user, patch);
    await updateAttributes(context, trx, actor, [{ userId, previous: user, next }]);

    const isSuspended = user.status === 'suspended';
    if (status === 'suspended' && !isSuspended) await suspendUser(trx, actor, userId);
    if (status === 'active' && isSuspended) await restoreUser(context, trx, actor, userId);
  });
  return getManagedUser(context.db, actor.municipalityId, userId);
}

export function removeUser(context: Context, actor: Actor, userId: string): Promise<void> {
  return mutateUser(context, actor, userId, async (trx) => {
    await trx
      .updateTable('users')
      .set({
        status: 'removed',
        role: 'member',
        email: null,

        ...nameColumns('', ''),
      })
      .where('id', '=', userId)
      .execute();
    await deleteUserSessions(trx, userId);
    await voidCodes(trx, userId);
    await eraseCredentials(trx, userId);
    await eraseUserIcon(trx, userId);
    await eraseAuditedNames(trx, userId);
    await enqueueMentionRename(context.jobs, trx, [userId]);
    await recordAuditEntry(trx, { ...actor, action: 'user_removed', targetUserId: userId });
  });
}

export function signOutUser(context: Context, actor: Actor, userId: string): Promise<void> {
  return mutateUser(context, actor, userId, async (trx) => {
    await deleteUserSessions(trx, userId);
    await recordAuditEntry(trx, { ...actor, action: 'user_signed_out', targetUserId: userId });
  });
}
