import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { authApi, peopleApi } from '@kairan/contract';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { inviteUser, listAuditEntries, removeUser, suspendUser } from '../support/adminRequests';
import { logIn, NEW_PASSWORD, setPassword } from '../support/authRequests';
import { expectRefusal, test } from '../support/serverTest';
import { PASSWORD, type Site, type Staff } from '../support/site';

const requestReset = (site: Site, email: string) =>
  site.guest.call(authApi.requestPasswordReset, { body: { email } });

const changePassword = (user: Staff, currentPassword = PASSWORD) =>
  user.call(authApi.changePassword, { body: { currentPassword, newPassword: NEW_PASSWORD } });

async function receiveResetCode(site: Site, email: string) {
  await requestReset(site, email);
  return (await site.mailTo(email)).code;
}

function updateUserRow(site: Site, user: Staff, columns) {
  return site.db.updateTable('users').set(columns).where('id', '=', user.id).execute();
}

async function countResetJobs(site: Site, userId: string) {
  const { rows } = await sql`
    select id from pgboss.job where name = 'mail-password-reset' and data->>'userId' = ${userId}
  `.execute(site.db);
  return rows.length;
}

describe('signing in', () => {
  test('the address ignores letter case and surrounding spaces', async ({ site, ken }) => {
    expect((await logIn(site, ` ${ken.email.toUpperCase()} `)).user.id).toBe(ken.id);
  });

  test('a password typed in full-width characters matches', async ({ site, ken }) => {
    const password = 'ｃｏｒｒｅｃｔ　ｈｏｒｓｅ　ｂａｔｔｅｒｙ';
    expect((await logIn(site, ken.email, password)).user.id).toBe(ken.id);
  });

  test('unknown, invited and removed accounts get not_set_up', async ({
    site,
    town,
    hana,
    ken,
  }) => {
    const invitee = await inviteUser(hana, `yui@${town.domain}`);
    await removeUser(hana, ken);
    for (const email of [`nobody@${town.domain}`, invitee.email, ken.email])
      await expectRefusal(logIn(site, email), 'not_set_up');
  });

  test('a suspension is disclosed only with the right password', async ({ site, hana, ken }) => {
    await suspendUser(hana, ken);
    await expectRefusal(logIn(site, ken.email, 'wrong'), 'wrong_password');
    await expectRefusal(logIn(site, ken.email), 'suspended');
  });
});

describe('throttling', () => {
  const ACTIVE_DELAY = { failedSignIns: 20, nextSignInAt: sql`now() + interval '5 minutes'` };

  function getThrottleState(site: Site, user: Staff) {
    return site.db
      .selectFrom('users')
      .select(['failedSignIns', 'nextSignInAt'])
      .where('id', '=', user.id)
      .executeTakeFirst();
  }

  test('the delay starts with the fifth failure', async ({ site, ken }) => {
    await updateUserRow(site, ken, { failedSignIns: 3 });
    await expectRefusal(logIn(site, ken.email, 'wrong'), 'wrong_password');
    expect((await getThrottleState(site, ken)).nextSignInAt).toBeNull();
    await expectRefusal(logIn(site, ken.email, 'wrong'), 'wrong_password');
    expect((await getThrottleState(site, ken)).nextSignInAt).not.toBeNull();
  });

  test('the delay never exceeds 300 seconds', async ({ site, ken }) => {
    await updateUserRow(site, ken, { failedSignIns: 5000 });
    await expectRefusal(logIn(site, ken.email, 'wrong'), 'wrong_password');
    const refusal = await logIn(site, ken.email).catch((error) => error);
    expect(refusal.code).toBe('too_many_sign_ins');
    expect(refusal.details.retryAfterSeconds).toBeLessThanOrEqual(300);
  });

  test('parallel attempts do not bypass the delay', async ({ site, ken }) => {
    await updateUserRow(site, ken, { failedSignIns: 20 });
    const attempts = Array.from({ length: 30 }, () => logIn(site, ken.email, 'wrong'));
    const results = await Promise.allSettled(attempts);
    const verifiedAttempts = results.filter(({ reason }) => reason.code !== 'too_many_sign_ins');
    expect(verifiedAttempts.length).toBeLessThanOrEqual(2);
  });

  test('a colleague at the same IP address is not delayed', async ({ site, ken, aoi }) => {
    await updateUserRow(site, ken, ACTIVE_DELAY);
    await Promise.allSettled(Array.from({ length: 200 }, () => logIn(site, ken.email, 'wrong')));
    expect((await logIn(site, aoi.email)).user.id).toBe(aoi.id);
  });

  test('a successful sign-in resets the failure count', async ({ site, ken }) => {
    await updateUserRow(site, ken, { failedSignIns: 4 });
    await logIn(site, ken.email);
    expect(await getThrottleState(site, ken)).toEqual({ failedSignIns: 0, nextSignInAt: null });
  });

  test('a password reset ends the delay', async ({ site, ken }) => {
    await updateUserRow(site, ken, ACTIVE_DELAY);
    await setPassword(site, await receiveResetCode(site, ken.email));
    expect((await logIn(site, ken.email, NEW_PASSWORD)).user.id).toBe(ken.id);
  });

  test('the delay also applies to changing the password', async ({ site, ken }) => {
    await updateUserRow(site, ken, ACTIVE_DELAY);
    await expectRefusal(changePassword(ken), 'too_many_sign_ins');
  });
});

describe('a forgotten password', () => {
  test('an unknown address gets 204', async ({ site, town }) => {
    await expect(requestReset(site, `nobody@${town.domain}`)).resolves.toBeUndefined();
  });

  test('a suspended user gets no mail', async ({ site, hana, ken }) => {
    await suspendUser(hana, ken);
    await requestReset(site, ken.email);
    expect(await countResetJobs(site, ken.id)).toBe(0);
  });

  test('an account gets 5 mails per hour', async ({ site, ken }) => {
    await Promise.all(Array.from({ length: 12 }, () => requestReset(site, ken.email)));
    expect(await countResetJobs(site, ken.id)).toBe(5);

    const requestedAt = sql`now() - interval '61 minutes'`;
    await site.db.updateTable('passwordResetRequests').set({ requestedAt }).execute();
    await requestReset(site, ken.email);
    expect(await countResetJobs(site, ken.id)).toBe(6);
  });

  test('a reset ends every other session', async ({ site, ken }) => {
    const { socket } = await ken.connect();
    await setPassword(site, await receiveResetCode(site, ken.email));
    await expectRefusal(ken.call(peopleApi.me), 'signed_out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a code is used once by two concurrent requests', async ({ site, ken }) => {
    const code = await receiveResetCode(site, ken.email);
    const results = await Promise.allSettled([setPassword(site, code), setPassword(site, code)]);
    const outcomes = results.map(({ status, reason }) => reason?.code ?? status);
    expect(outcomes.sort()).toEqual(['fulfilled', 'invalid_code']);
  });

  test('a code expires after one hour', async ({ site, ken }) => {
    const code = await receiveResetCode(site, ken.email);
    const expiresAt = sql`expires_at - interval '1 hour'`;
    await site.db.updateTable('mailedCodes').set({ expiresAt }).execute();
    await expectRefusal(setPassword(site, code), 'invalid_code');
  });

  test('a wrong code is refused', async ({ site }) => {
    await expectRefusal(setPassword(site, '0'.repeat(40)), 'invalid_code');
  });

  test('a password needs 12 to 128 code points', async ({ site, ken }) => {
    const code = await receiveResetCode(site, ken.email);
    await expectRefusal(setPassword(site, code, '👋'.repeat(11)), 'password_length');
    await expectRefusal(setPassword(site, code, 'a'.repeat(129)), 'password_length');
    expect((await setPassword(site, code, '👋'.repeat(128))).user.id).toBe(ken.id);
  });
});

describe('changing the password', () => {
  test('requires the current password', async ({ ken }) => {
    await expectRefusal(changePassword(ken, 'wrong'), 'wrong_current_password');
  });

  test('replaces the old password', async ({ site, ken }) => {
    await changePassword(ken);
    await expectRefusal(logIn(site, ken.email), 'wrong_password');
    expect((await logIn(site, ken.email, NEW_PASSWORD)).user.id).toBe(ken.id);
  });

  test('ends only the other sessions', async ({ site, ken }) => {
    const otherDevice = await site.newDevice(ken.id);
    await changePassword(ken);
    await expectRefusal(otherDevice.call(peopleApi.me), 'signed_out');
    expect((await ken.call(peopleApi.me)).id).toBe(ken.id);
  });

  test('voids an unused reset code', async ({ site, ken }) => {
    const code = await receiveResetCode(site, ken.email);
    await changePassword(ken);
    await expectRefusal(setPassword(site, code), 'invalid_code');
  });
});

test('a hash that has been queued for more than 25 seconds is refused', async () => {
  const pendingHash = hashPassword(PASSWORD);
  const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 26_000);
  onTestFinished(() => clock.mockRestore());
  await expectRefusal(pendingHash, 'too_many_requests');
});

test('sign-ins and password changes are audited', async ({ site, hana, ken }) => {
  await expectRefusal(logIn(site, ken.email, 'wrong'), 'wrong_password');
  await logIn(site, ken.email);
  await changePassword(ken);
  await setPassword(site, await receiveResetCode(site, ken.email));

  const entries = await listAuditEntries(hana);
  expect(entries.toReversed()).toMatchObject([
    { action: 'sign_in_failed', target: { id: ken.id }, details: { reason: 'wrong_password' } },
    { action: 'password_sign_in', actor: { id: ken.id }, details: { ipAddress: '127.0.0.1' } },
    { action: 'password_changed', actor: { id: ken.id } },
    { action: 'password_set', actor: { id: ken.id } },
  ]);
});
