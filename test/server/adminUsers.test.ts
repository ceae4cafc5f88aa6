import { describe, expect } from 'vitest';
import { adminApi, peopleApi } from '@kairan/contract';
import { addAdmin, reinviteAdmin } from '../../server/src/features/admin/operatorActions';
import { replaceUserIcon } from '../../server/src/features/files/iconRecords';
import { getUser, inviteUser, removeUser, suspendUser, updateUser } from '../support/adminRequests';
import { logIn, setPassword } from '../support/authRequests';
import { getMessagePage } from '../support/messageRequests';
import { getRoom, joinRoom } from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';

async function listUserNames(admin, query) {
  const { items } = await admin.call(adminApi.listUsers, { query });
  return items.map(({ displayName }) => displayName);
}

describe('user list', () => {
  test.for(['やまだ', 'ﾔﾏﾀﾞ', 'ヤマダ太郎', '第１課'])(
    'finds a user by %s',
    async (q, { town, hana }) => {
      await town.addStaff('ヤマダ 太郎', { department: '第1課' });
      expect(await listUserNames(hana, { q })).toEqual(['ヤマダ 太郎']);
    },
  );

  test('finds a user by email address', async ({ hana, ken }) => {
    expect(await listUserNames(hana, { q: ken.email.toUpperCase() })).toEqual(['Ken Sato']);
  });

  test('filters by status', async ({ hana, ken }) => {
    await suspendUser(hana, ken);
    expect(await listUserNames(hana, { filter: 'suspended' })).toEqual(['Ken Sato']);
  });

  test('excludes other municipalities', async ({ site, hana }) => {
    await (await site.addTown('Aoba Town')).addStaff('Riku Kato');
    expect(await listUserNames(hana, {})).toEqual(['Hana Tanaka']);
  });
});

describe('invitations', () => {
  test('an address that differs only in case and spaces is refused', async ({ hana, ken }) => {
    await expectRefusal(inviteUser(hana, ` ${ken.email.toUpperCase()} `), 'email_taken');
  });

  test('a resend replaces the previous code', async ({ site, town, hana }) => {
    const { id, email } = await inviteUser(hana, `yui@${town.domain}`);
    const firstMail = await site.mailTo(email);
    await hana.call(adminApi.resendInvitation, { params: { id } });

    await expectRefusal(setPassword(site, firstMail.code), 'invalid_code');
    expect(await setPassword(site, (await site.mailTo(email, 2)).code)).toMatchObject({
      user: { id },
    });
  });

  test('a resend to an active user is refused', async ({ hana, ken }) => {
    await expectRefusal(
      hana.call(adminApi.resendInvitation, { params: { id: ken.id } }),
      'user_not_invited',
    );
  });

  test('an invitation sent more than 7 days ago is reported as expired', async ({
    site,
    town,
    hana,
  }) => {
    const { id } = await inviteUser(hana, `yui@${town.domain}`);
    await expect.poll(() => getUser(hana, { id })).toMatchObject({ invitationStatus: 'sent' });
    const eightDaysAgo = new Date(Date.now() - 8 * 86_400_000).toISOString();
    await site.db
      .updateTable('invitations')
      .set({ updatedAt: eightDaysAgo })
      .where('userId', '=', id)
      .execute();

    expect(await getUser(hana, { id })).toMatchObject({ invitationStatus: 'expired' });
  });
});

describe('suspension', () => {
  test('ends REST access at once', async ({ hana, ken }) => {
    await suspendUser(hana, ken);
    await expect(ken.call(peopleApi.me)).rejects.toMatchObject({ status: 401 });
  });

  test('blocks sign-in', async ({ site, hana, ken }) => {
    await suspendUser(hana, ken);
    await expectRefusal(logIn(site, ken.email), 'suspended');
  });

  test('a restored user can sign in', async ({ site, hana, ken }) => {
    await suspendUser(hana, ken);
    await updateUser(hana, ken, { status: 'active' });
    expect(await logIn(site, ken.email)).toMatchObject({ user: { id: ken.id } });
  });

  test('restoring does not revive earlier sessions', async ({ hana, ken }) => {
    await suspendUser(hana, ken);
    await updateUser(hana, ken, { status: 'active' });
    await expect(ken.call(peopleApi.me)).rejects.toMatchObject({ status: 401 });
  });

  test('voids an invitation code', async ({ site, town, hana }) => {
    const invitee = await inviteUser(hana, `yui@${town.domain}`);
    const mail = await site.mailTo(invitee.email);
    await suspendUser(hana, invitee);
    await expectRefusal(setPassword(site, mail.code), 'invalid_code');
  });

  test('restoring a user without a password invites them again', async ({ site, town, hana }) => {
    const invitee = await inviteUser(hana, `yui@${town.domain}`);
    await site.mailTo(invitee.email);
    await suspendUser(hana, invitee);

    expect(await updateUser(hana, invitee, { status: 'active' })).toMatchObject({
      status: 'invited',
    });
    expect(await setPassword(site, (await site.mailTo(invitee.email, 2)).code)).toMatchObject({
      user: { status: 'active' },
    });
  });

  test('transfers room ownership to the longest-standing active member', async ({
    hana,
    ken,
    aoi,
  }) => {
    const room = await ken.createRoom([aoi, hana]);
    const connection = await hana.connect();
    await suspendUser(hana, ken);
    expect(await connection.hears('room:updated')).toMatchObject({ id: room.id, ownerId: aoi.id });
  });

  test('is refused for a user of another municipality', async ({ site, hana }) => {
    const riku = await (await site.addTown('Aoba Town')).addStaff('Riku Kato');
    await expectRefusal(suspendUser(hana, riku), 'user_not_found');
  });
});

describe('removal', () => {
  test('erases name, department, address and password', async ({ site, hana, ken }) => {
    await removeUser(hana, ken);
    const row = await site.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', ken.id)
      .executeTakeFirst();
    expect(row).toMatchObject({
      status: 'removed',
      displayName: '',
      department: '',
      searchKey: ' ',
      email: null,
      passwordHash: null,
    });
  });

  test('erases the icon', async ({ site, hana, ken }) => {
    await replaceUserIcon(site.db, ken.id, {
      small: Buffer.from('small'),
      large: Buffer.from('large'),
    });
    await removeUser(hana, ken);
    expect(
      await site.db.selectFrom('userIcons').select('id').where('userId', '=', ken.id).execute(),
    ).toEqual([]);
  });

  test('keeps the user’s messages', async ({ hana, ken, room }) => {
    await ken.send(room.id, 'East gym is open');
    await removeUser(hana, ken);
    const { items } = await getMessagePage(hana, room);
    expect(items).toMatchObject([{ text: 'East gym is open', senderId: ken.id }]);
  });

  test('updates the owner and member count of the user’s rooms', async ({ hana, ken }) => {
    const room = await ken.createRoom([hana]);
    await removeUser(hana, ken);
    expect(await getRoom(hana, room)).toMatchObject({ ownerId: hana.id, memberCount: 1 });
  });

  test('makes an open room without other members unjoinable', async ({ hana, ken }) => {
    const { id } = await ken.createRoom([], { visibility: 'open' });
    await removeUser(hana, ken);
    await expectRefusal(joinRoom(hana, { id }), 'room_not_found');
  });

  test('blocks sign-in', async ({ site, hana, ken }) => {
    await removeUser(hana, ken);
    await expectRefusal(logIn(site, ken.email), 'not_set_up');
  });

  test('frees the address for a new user', async ({ hana, ken }) => {
    await removeUser(hana, ken);
    expect((await inviteUser(hana, ken.email)).id).not.toBe(ken.id);
  });

  test('cannot be undone', async ({ hana, ken }) => {
    await removeUser(hana, ken);
    await expectRefusal(updateUser(hana, ken, { status: 'active' }), 'user_not_found');
  });
});

test('signing a user out disconnects their socket', async ({ hana, ken }) => {
  const { socket } = await ken.connect();
  await hana.call(adminApi.signOutUser, { params: { id: ken.id } });
  await expect.poll(() => socket.connected).toBe(false);
});

test('renaming a user notifies colleagues', async ({ hana, ken, aoi }) => {
  const connection = await aoi.connect();
  await updateUser(hana, ken, { displayName: 'Ken Ito' });
  expect(await connection.hears('people:changed')).toEqual({ userIds: [ken.id] });
});

describe('the last active administrator', () => {
  test.for([{ role: 'member' }, { status: 'suspended' }])(
    'cannot be changed to %o',
    async (body, { hana }) => {
      await expectRefusal(updateUser(hana, hana, body), 'last_admin');
    },
  );

  test('cannot be removed', async ({ hana }) => {
    await expectRefusal(removeUser(hana, hana), 'last_admin');
  });

  test('is not replaced by an invited administrator', async ({ town, hana }) => {
    await hana.call(adminApi.invite, { body: { email: `yui@${town.domain}`, role: 'admin' } });
    await expectRefusal(updateUser(hana, hana, { role: 'member' }), 'last_admin');
  });

  test('remains when all administrators demote themselves concurrently', async ({ town }) => {
    const admins = await Promise.all(
      ['A', 'B', 'C', 'D'].map((name) => town.addStaff(name, { role: 'admin' })),
    );
    const results = await Promise.allSettled(
      admins.map((admin) => updateUser(admin, admin, { role: 'member' })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_admin' } },
    ]);
  });

  test('remains when two administrators remove each other concurrently', async ({ town, hana }) => {
    const yui = await town.addStaff('Yui Abe', { role: 'admin' });
    const results = await Promise.allSettled([removeUser(hana, yui), removeUser(yui, hana)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('operator', () => {
  test('re-invites an active administrator, who sets a new password', async ({ site, hana }) => {
    await reinviteAdmin(site.context, hana.email);
    expect(await setPassword(site, (await site.mailTo(hana.email)).code)).toMatchObject({
      user: { id: hana.id },
    });
  });

  test('cannot re-invite a member', async ({ site, ken }) => {
    await expectRefusal(reinviteAdmin(site.context, ken.email), 'admin_not_found');
  });

  test('promotes an existing user to administrator', async ({ site, town, ken }) => {
    await addAdmin(site.context, town.id, ken.email);
    expect(await ken.call(peopleApi.me)).toMatchObject({ role: 'admin' });
  });
});
