/** A user's own sessions, which the app shows as signed-in devices. */

import Bowser from 'bowser';
import { PHONE_CLIENT_NAME, Refusal, type List, type SignedInDevice } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { TOKEN_SECONDS } from '../../access/tokens';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';
import { recordAuditEntries } from '../audit/actions';

function parseUserAgent(userAgent: string) {
  // Bowser throws on an empty string.
  if (!userAgent) return { clientName: null, osName: null, isMobile: false };
  const { browser, os, platform } = Bowser.parse(userAgent);
  const isPhoneApp = userAgent.startsWith(`${PHONE_CLIENT_NAME}/`);
  return {
    clientName: isPhoneApp ? PHONE_CLIENT_NAME : browser.name || null,
    osName: os.name || null,
    isMobile: platform.type === 'mobile' || platform.type === 'tablet',
  };
}

export async function listDevices(db: Db, caller: Caller): Promise<List<SignedInDevice>> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userAgent', 'createdAt', 'refreshedAt as lastActiveAt'])
    .where('userId', '=', caller.id)
    .where('refreshedAt', '>', secondsFromNow(-TOKEN_SECONDS.refresh))
    .orderBy((eb) => eb('id', '=', caller.sessionId), 'desc')
    .orderBy('refreshedAt', 'desc')
    .execute();
  const items = sessions.map(({ userAgent, ...session }) => ({
    ...session,
    ...parseUserAgent(userAgent),
    isCurrent: session.id === caller.sessionId,
  }));
  return { items, next: null };
}

function buildSessionDelete(trx: Db, caller: Caller) {
  return trx.deleteFrom('sessions').where('userId', '=', caller.id).returning('id');
}

export function deleteOtherSessions(trx: Db, caller: Caller) {
  return buildSessionDelete(trx, caller).where('id', '<>', caller.sessionId).execute();
}

/** Writes one audit entry per deleted session, closes their sockets and returns their count. */
async function revokeSessions(
  { db, realtime }: Context,
  { id: actorId, municipalityId }: Caller,
  deleteSessions: (trx: Db) => Promise<{ id: string }[]>,
): Promise<number> {
  const deletedCount = await db.transaction().execute(async (trx) => {
    const sessions = await deleteSessions(trx);
    await recordAuditEntries(
      trx,
      sessions.map(() => ({ municipalityId, actorId, action: 'device_signed_out' })),
    );
    return sessions.length;
  });
  await realtime.reviewAccess([actorId]);
  return deletedCount;
}

export async function signOutDevice(context: Context, caller: Caller, sessionId: string) {
  const deletedCount = await revokeSessions(context, caller, (trx) =>
    buildSessionDelete(trx, caller).where('id', '=', sessionId).execute(),
  );
  if (deletedCount === 0) throw new Refusal('device_not_found');
}

export async function signOutOtherDevices(context: Context, caller: Caller) {
  await revokeSessions(context, caller, (trx) => deleteOtherSessions(trx, caller));
}
