import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { isExternal, ROOM_LIMITS, roomsApi } from '@kairan/contract';
import { insertStaff } from '../../dev/populate';
import { createExternalRoom } from '../support/externalRoom';
import {
  addMembers,
  createDirectChat,
  getMemberIds,
  getRoom,
  joinRoom,
  leaveRoom,
  removeMember,
  setMuted,
  updateRoom,
} from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';

describe('creating a room', () => {
  test('defaults to closed, with the creator as owner', async ({ hana, room }) => {
    expect(room).toMatchObject({ visibility: 'closed', ownerId: hana.id, memberCount: 2 });
  });

  test('ignores duplicate member ids', async ({ hana, ken }) => {
    const room = await hana.createRoom([ken, ken, hana]);
    expect(await getMemberIds(hana, room)).toEqual([hana.id, ken.id]);
  });

  test('stores nothing if a member id is unknown', async ({ hana, ken }) => {
    await expectRefusal(hana.createRoom([ken, { id: randomUUID() }]), 'person_not_found');
    expect((await hana.call(roomsApi.list)).items).toEqual([]);
  });

  test('counts the name length in code points', async ({ hana }) => {
    const name = '𠮷'.repeat(ROOM_LIMITS.nameLength);
    expect((await hana.createRoom([], { name })).name).toBe(name);
  });

  test.for([
    ['a whitespace-only name', { name: ' \u3000\n' }, 'name_required'],
    ['a 51-character name', { name: 'a'.repeat(51) }, 'text_too_long'],
    ['a 201-character description', { description: 'a'.repeat(201) }, 'text_too_long'],
  ])('rejects %s', async ([, settings, expectedCode], { hana }) => {
    await expectRefusal(hana.createRoom([], settings), expectedCode);
  });
});

describe('direct chats', () => {
  test('concurrent requests from both users create one chat', async ({ hana, ken }) => {
    const chats = await Promise.all([
      createDirectChat(hana, ken),
      createDirectChat(ken, hana),
      createDirectChat(hana, ken),
      createDirectChat(ken, hana),
    ]);
    expect(new Set(chats.map(({ id }) => id)).size).toBe(1);
    expect((await ken.call(roomsApi.list)).items).toMatchObject([
      { kind: 'direct', name: null, memberCount: 2, partnerId: hana.id },
    ]);
  });

  test('a chat with oneself is rejected', async ({ hana }) => {
    await expectRefusal(createDirectChat(hana, hana), 'direct_chat_with_self');
  });

  test('its settings are immutable', async ({ hana, ken }) => {
    const chat = await createDirectChat(hana, ken);
    await expectRefusal(updateRoom(hana, chat, { name: 'Budget' }), 'direct_chat_fixed');
    await expectRefusal(updateRoom(hana, chat, { visibility: 'open' }), 'direct_chat_fixed');
  });

  test('its members are immutable', async ({ hana, ken, aoi }) => {
    const chat = await createDirectChat(hana, ken);
    await expectRefusal(addMembers(hana, chat, [aoi]), 'direct_chat_fixed');
    await expectRefusal(removeMember(hana, chat, ken), 'direct_chat_fixed');
    await expectRefusal(leaveRoom(ken, chat), 'direct_chat_fixed');
    await expectRefusal(joinRoom(aoi, chat), 'room_not_found');
  });
});

describe('access', () => {
  test.for([
    ['get', getRoom],
    ['list members', getMemberIds],
    ['join', joinRoom],
    ['leave', leaveRoom],
    ['update', (user, room) => updateRoom(user, room, { name: 'Budget' })],
    ['mute', (user, room) => setMuted(user, room, true)],
    ['add members', (user, room) => addMembers(user, room, [user])],
  ])(
    '%s returns the same 404 for a closed room and an unknown id',
    async ([, sendRequest], { aoi, room }) => {
      await expectRefusal(sendRequest(aoi, room), 'room_not_found');
      await expectRefusal(sendRequest(aoi, { id: randomUUID() }), 'room_not_found');
    },
  );

  test('only the owner manages a room', async ({ hana, ken, aoi, room }) => {
    await expectRefusal(updateRoom(ken, room, { name: 'Budget' }), 'owner_only');
    await expectRefusal(updateRoom(ken, room, { ownerId: ken.id }), 'owner_only');
    await expectRefusal(addMembers(ken, room, [aoi]), 'owner_only');
    await expectRefusal(removeMember(ken, room, hana), 'owner_only');
  });
});

describe('updating a room', () => {
  test('a partial update keeps the other settings', async ({ hana }) => {
    const room = await hana.createRoom([], { description: 'Stalls', visibility: 'open' });
    expect(await updateRoom(hana, room, { name: 'Festival' })).toMatchObject({
      name: 'Festival',
      description: 'Stalls',
      visibility: 'open',
    });
  });

  test('members receive room:updated', async ({ hana, ken, room }) => {
    const connection = await ken.connect();
    await updateRoom(hana, room, { name: 'Festival' });
    expect(await connection.hears('room:updated')).toMatchObject({ id: room.id, name: 'Festival' });
  });

  test('muting applies only to the caller', async ({ hana, ken, room }) => {
    expect((await setMuted(ken, room, true)).muted).toBe(true);
    expect((await getRoom(hana, room)).muted).toBe(false);
  });

  test('a muted room still counts unread messages', async ({ hana, ken, room }) => {
    await setMuted(ken, room, true);
    await hana.send(room.id, 'The east gym is open');
    expect((await getRoom(ken, room)).unreadCount).toBe(1);
  });
});

describe('membership', () => {
  test('concurrent joins count each user once', async ({ hana, ken, aoi }) => {
    const room = await hana.createRoom([], { visibility: 'open' });
    await Promise.all([ken, aoi, ken, aoi].map((user) => joinRoom(user, room)));
    expect((await getRoom(hana, room)).memberCount).toBe(3);
  });

  test('a member added while connected receives new messages', async ({ hana, aoi, room }) => {
    const connection = await aoi.connect();
    await addMembers(hana, room, [aoi]);
    const message = await hana.send(room.id, 'Welcome');
    expect(await connection.hears('message:new')).toEqual(message);
  });

  test('a member removed while connected receives no new messages', async ({ hana, ken, room }) => {
    const directChat = await createDirectChat(hana, ken);
    const connection = await ken.connect();
    await removeMember(hana, room, ken);
    await hana.send(room.id, 'Confidential');
    // Events on one socket are ordered, so a leaked message would precede the sentinel.
    const sentinel = await hana.send(directChat.id, 'Sentinel');
    expect(await connection.hears('message:new')).toEqual(sentinel);
  });

  test('removing a non-member is rejected', async ({ hana, aoi, room }) => {
    await expectRefusal(removeMember(hana, room, aoi), 'member_not_found');
  });

  test('an open room with no members cannot be joined', async ({ hana, ken }) => {
    const room = await hana.createRoom([], { visibility: 'open' });
    await leaveRoom(hana, room);
    await expectRefusal(joinRoom(ken, room), 'room_not_found');
  });
});

describe('ownership', () => {
  test('a transfer swaps the roles and lists the new owner first', async ({ hana, ken, room }) => {
    await updateRoom(hana, room, { ownerId: ken.id });
    const { items } = await hana.call(roomsApi.members, { params: { id: room.id } });
    expect(items).toMatchObject([
      { userId: ken.id, role: 'owner' },
      { userId: hana.id, role: 'member' },
    ]);
  });

  test('a transfer to a non-member is rejected', async ({ hana, aoi, room }) => {
    await expectRefusal(updateRoom(hana, room, { ownerId: aoi.id }), 'member_not_found');
  });

  test('the member who joined earliest succeeds an owner who leaves', async ({
    hana,
    ken,
    aoi,
  }) => {
    const room = await hana.createRoom([aoi]);
    await addMembers(hana, room, [ken]);
    await leaveRoom(hana, room);
    expect((await getRoom(ken, room)).ownerId).toBe(aoi.id);
  });

  test('a room keeps an owner when the owner and the successor leave concurrently', async ({
    hana,
    ken,
    aoi,
  }) => {
    const room = await hana.createRoom([ken, aoi]);
    await Promise.all([leaveRoom(hana, room), leaveRoom(ken, room)]);
    expect(await getRoom(aoi, room)).toMatchObject({ ownerId: aoi.id, memberCount: 1 });
  });
});

describe('external rooms', () => {
  test('succession prefers the owner’s municipality to an earlier member', async ({ site }) => {
    const { hostMunicipality, owner, room } = await createExternalRoom(site);
    const colleague = await hostMunicipality.addStaff('Ken Sato');
    await addMembers(owner, room, [colleague]);
    await leaveRoom(owner, room);
    expect((await getRoom(colleague, room)).ownerId).toBe(colleague.id);
  });

  test('a successor from another municipality cannot open the room', async ({ site }) => {
    const { owner, guest, room } = await createExternalRoom(site);
    await leaveRoom(owner, room);
    await expectRefusal(updateRoom(guest, room, { visibility: 'open' }), 'host_municipality_only');
  });

  test('a successor from another municipality can add only the host’s staff', async ({ site }) => {
    const { hostMunicipality, guestMunicipality, owner, guest, room } =
      await createExternalRoom(site);
    const hostUser = await hostMunicipality.addStaff('Ken Sato');
    const guestUser = await guestMunicipality.addStaff('Yui Abe');
    await leaveRoom(owner, room);
    await expectRefusal(addMembers(guest, room, [guestUser]), 'host_municipality_only');
    await addMembers(guest, room, [hostUser]);
    expect(await getMemberIds(guest, room)).toEqual([guest.id, hostUser.id]);
  });

  test('a room is external until its last outside member leaves', async ({ site }) => {
    const { owner, guest, room } = await createExternalRoom(site);
    expect(isExternal(room)).toBe(true);
    await leaveRoom(guest, room);
    expect(isExternal(await getRoom(owner, room))).toBe(false);
  });
});

describe('limits', () => {
  test('a room accepts 10,000 members and rejects the next', async ({ site, town, hana, ken }) => {
    const staff = Array.from({ length: ROOM_LIMITS.members - 1 }, (_, index) => ({
      email: `member${index}@${town.domain}`,
      displayName: `Member ${index}`,
    }));
    const memberIds = await insertStaff(site.db, town.id, staff, '');
    const room = await hana.createRoom([], { memberIds });
    expect(room.memberCount).toBe(10_000);
    await expectRefusal(addMembers(hana, room, [ken]), 'room_full');
  });

  test('a user in 3,000 rooms cannot be added to another', async ({
    site,
    town,
    hana,
    aoi,
    room,
  }) => {
    await sql`
      with created as (
        insert into rooms (kind, name, owner_id, host_municipality_id, municipality_ids)
        select 'group', 'Room', ${aoi.id}, ${town.id}, ${[town.id]}
        from generate_series(1, ${ROOM_LIMITS.roomsPerUser}::integer)
        returning id
      )
      insert into memberships (room_id, user_id) select id, ${aoi.id} from created
    `.execute(site.db);
    await expectRefusal(addMembers(hana, room, [aoi]), 'too_many_rooms');
  });
});

test('a truncated id in the path is refused as not found', async ({ hana, room }) => {
  await expectRefusal(getRoom(hana, { id: room.id.slice(0, 20) }), 'not_found');
});
