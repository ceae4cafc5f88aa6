import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { adminApi, bookmarksApi, filesApi, peopleApi, wikiApi } from '@kairan/contract';
import { removeUser, updatePolicies } from '../support/adminRequests';
import { deleteMessage, editMessage, getMessagePage, markRead } from '../support/messageRequests';
import {
  addMembers,
  createDirectChat,
  getRoom,
  joinRoom,
  removeMember,
  setMuted,
  updateRoom,
} from '../support/roomRequests';
import { expectRefusal, test as serverTest } from '../support/serverTest';
import { createFile, uploadFile } from '../support/uploads';

const CONTACT_ON = { allowCrossContact: true };

/** Three municipalities that allow contact. Hana, Riku and Mei administer one each. */
const test = serverTest.extend({
  town: async ({ site }, provide) => provide(await site.addTown('Midori City', CONTACT_ON)),
  riku: async ({ site }, provide) =>
    provide(
      await (
        await site.addTown('Aoba Town', CONTACT_ON)
      ).addStaff(`Riku ${randomUUID()}`, { role: 'admin' }),
    ),
  mei: async ({ site }, provide) =>
    provide(
      await (await site.addTown('Kita Village', CONTACT_ON)).addStaff('Mei Ono', { role: 'admin' }),
    ),
  externalRoom: async ({ hana, ken, riku }, provide) =>
    provide(await hana.createRoom([riku, ken], { visibility: 'open' })),
});

const setContact = (admin, allowCrossContact: boolean) =>
  updatePolicies(admin, { allowCrossContact });
const findInDirectory = async (caller, user) =>
  (await caller.call(peopleApi.directory, { query: { q: user.displayName } })).items;
const getProfiles = async (caller, user) =>
  (await caller.call(peopleApi.lookUp, { query: { ids: user.id } })).items;
const searchRooms = async (caller, { name }) =>
  (await (await caller.request(`/search/rooms?q=${name}`)).json()).items;

describe('while both municipalities allow contact', () => {
  test('the directory lists the external user', async ({ ken, riku }) => {
    expect(await findInDirectory(ken, riku)).toMatchObject([
      { id: riku.id, municipalityName: 'Aoba Town' },
    ]);
  });

  test('room search lists an external open room', async ({ ken, riku }) => {
    const room = await riku.createRoom([], { name: randomUUID(), visibility: 'open' });
    expect(await searchRooms(ken, room)).toMatchObject([{ id: room.id }]);
  });

  test('an external user can join an open room', async ({ mei, externalRoom }) => {
    expect((await joinRoom(mei, externalRoom)).municipalityIds).toContain(mei.municipalityId);
  });
});

describe.for(['own', 'other'])('when the %s municipality has contact off', (side) => {
  test.beforeEach(async ({ hana, riku }) => {
    await setContact(side === 'own' ? hana : riku, false);
  });

  test('the directory hides the external user', async ({ ken, riku }) => {
    expect(await findInDirectory(ken, riku)).toEqual([]);
  });

  test('the external user’s profile is hidden', async ({ ken, riku }) => {
    expect(await getProfiles(ken, riku)).toEqual([]);
  });

  test('a new room with the external user is refused', async ({ ken, riku }) => {
    await expectRefusal(ken.createRoom([riku]), 'contact_not_allowed');
  });

  test('a new direct chat is refused', async ({ ken, riku }) => {
    await expectRefusal(createDirectChat(ken, riku), 'contact_not_allowed');
  });

  test('adding the external user is refused', async ({ hana, riku, room }) => {
    await expectRefusal(addMembers(hana, room, [riku]), 'contact_not_allowed');
  });

  test('room search hides an external open room', async ({ ken, riku }) => {
    const room = await riku.createRoom([], { name: randomUUID(), visibility: 'open' });
    expect(await searchRooms(ken, room)).toEqual([]);
  });

  test('joining an external open room is refused', async ({ ken, riku }) => {
    const room = await riku.createRoom([], { visibility: 'open' });
    await expectRefusal(joinRoom(ken, room), 'room_not_found');
  });
});

describe('an external room after its owner’s municipality turns contact off', () => {
  const REFUSED_WRITES = {
    posting: ({ hana, room }) => hana.send(room.id, 'Hello'),
    editing: ({ hana, message }) => editMessage(hana, message, { text: 'Edited' }),
    uploading: ({ hana, room }) => uploadFile(hana, createFile(room)),
    'saving the wiki': ({ hana, room }) =>
      hana.call(wikiApi.save, { params: { id: room.id }, body: { body: 'Plan', version: 0 } }),
    'adding a colleague': ({ hana, aoi, room }) => addMembers(hana, room, [aoi]),
    renaming: ({ hana, room }) => updateRoom(hana, room, { name: 'Renamed' }),
  };

  test.for(Object.entries(REFUSED_WRITES))(
    'refuses %s',
    async ([, write], { hana, aoi, externalRoom: room }) => {
      const message = await hana.send(room.id, 'Earlier message');
      await setContact(hana, false);
      await expectRefusal(write({ hana, aoi, room, message }), 'room_read_only');
    },
  );

  const ALLOWED_OPERATIONS = {
    reading: ({ hana, room }) => getMessagePage(hana, room),
    'marking read': ({ hana, room }) => markRead(hana, room, 1),
    bookmarking: ({ hana, message }) =>
      hana.call(bookmarksApi.create, { body: { messageId: message.id } }),
    muting: ({ hana, room }) => setMuted(hana, room, true),
    'deleting an own message': ({ hana, message }) => deleteMessage(hana, message),
    'removing a member': ({ hana, riku, room }) => removeMember(hana, room, riku),
    leaving: ({ hana, room }) => removeMember(hana, room, hana),
  };

  test.for(Object.entries(ALLOWED_OPERATIONS))(
    'allows %s',
    async ([, operation], { hana, riku, externalRoom: room }) => {
      const message = await hana.send(room.id, 'Earlier message');
      await setContact(hana, false);
      const [result] = await Promise.allSettled([operation({ hana, riku, room, message })]);
      expect(result).toMatchObject({ status: 'fulfilled' });
    },
  );

  test('allows deleting an own file', async ({ hana, externalRoom }) => {
    const { id } = await uploadFile(hana, createFile(externalRoom));
    await hana.send(externalRoom.id, '', { attachmentIds: [id] });
    await setContact(hana, false);
    await hana.call(filesApi.remove, { params: { id } });
    expect(await hana.call(peopleApi.me)).toMatchObject({ storageUsedBytes: 0 });
  });

  test('stays writable for the other municipality', async ({ hana, riku, externalRoom }) => {
    await setContact(hana, false);
    expect(await riku.send(externalRoom.id, 'Hello')).toMatchObject({ seq: 1 });
  });

  test('still shows the profiles of its members', async ({
    hana,
    riku,
    externalRoom: _externalRoom,
  }) => {
    await setContact(hana, false);
    expect(await getProfiles(hana, riku)).toMatchObject([{ id: riku.id }]);
  });

  test('admits nobody from a third municipality', async ({ hana, mei, externalRoom }) => {
    await setContact(hana, false);
    await expectRefusal(joinRoom(mei, externalRoom), 'room_not_found');
  });

  test('admits nobody even after all of the founding municipality have left', async ({
    hana,
    ken,
    mei,
    externalRoom,
  }) => {
    await removeMember(ken, externalRoom, ken);
    await removeMember(hana, externalRoom, hana);
    await setContact(hana, false);
    await expectRefusal(joinRoom(mei, externalRoom), 'room_not_found');
  });

  test('is writable again once contact is turned on', async ({ hana, externalRoom }) => {
    await setContact(hana, false);
    await setContact(hana, true);
    expect(await hana.send(externalRoom.id, 'Hello')).toMatchObject({ seq: 1 });
  });
});

test('an external direct chat becomes read-only on both sides', async ({ hana, ken, riku }) => {
  const chat = await createDirectChat(ken, riku);
  await setContact(hana, false);
  await expectRefusal(ken.send(chat.id, 'Hello'), 'room_read_only');
  await expectRefusal(riku.send(chat.id, 'Hello'), 'room_read_only');
});

test('an internal room stays writable with contact off', async ({ hana, room }) => {
  await setContact(hana, false);
  expect(await getRoom(hana, room)).toMatchObject({ readOnly: false });
});

describe('ownership after the owner is removed', () => {
  test('passes to a colleague before a longer-standing external member', async ({
    hana,
    ken,
    aoi,
    riku,
  }) => {
    const room = await ken.createRoom([riku, aoi]);
    await removeUser(hana, ken);
    expect(await getRoom(aoi, room)).toMatchObject({ ownerId: aoi.id });
  });

  test('does not let an external successor open the room', async ({ hana, ken, riku }) => {
    const { id } = await ken.createRoom([riku]);
    await removeUser(hana, ken);
    await expectRefusal(updateRoom(riku, { id }, { visibility: 'open' }), 'host_municipality_only');
  });
});

describe('policies', () => {
  test('the summary counts external rooms and direct chats only', async ({ hana, ken, riku }) => {
    await Promise.all([
      hana.createRoom([ken]),
      hana.createRoom([riku]),
      createDirectChat(ken, riku),
    ]);
    expect(await hana.call(adminApi.getSummary)).toMatchObject({ externalRoomCount: 2 });
  });

  test('a partial update keeps the other policies', async ({ hana }) => {
    await updatePolicies(hana, { allowedFileTypes: ['text', 'image', 'text'] });
    expect(await hana.call(adminApi.getPolicies)).toEqual({
      allowCrossContact: true,
      allowedFileTypes: ['image', 'text'],
      maxFileSizeMB: 50,
    });
  });

  test.for([0, 301, 1.5])(
    'a maximum file size of %s is refused',
    async (maxFileSizeMB, { hana }) => {
      await expectRefusal(updatePolicies(hana, { maxFileSizeMB }), 'invalid_max_file_size');
    },
  );

  test('a change is emitted to the municipality’s users', async ({ hana, ken }) => {
    const connection = await ken.connect();
    await updatePolicies(hana, { maxFileSizeMB: 20 });
    expect(await connection.hears('policy:changed')).toMatchObject({ maxFileSizeMB: 20 });
  });

  test('a contact change sends other municipalities their own policies', async ({ hana, riku }) => {
    const connection = await riku.connect();
    await setContact(hana, false);
    expect(await connection.hears('policy:changed')).toMatchObject({
      id: riku.municipalityId,
      allowCrossContact: true,
    });
  });
});
