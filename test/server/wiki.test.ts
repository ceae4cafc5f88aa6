import { describe, expect } from 'vitest';
import { WIKI_LIMITS, wikiApi } from '@kairan/contract';
import { createExternalRoom } from '../support/externalRoom';
import { createDirectChat } from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';
import { getWiki, saveWiki } from '../support/wiki';

const setCheckbox = (user, room, version, lineIndex, checked = true) =>
  user.call(wikiApi.setCheckbox, {
    params: { id: room.id },
    body: { version, lineIndex, checked },
  });
const listVersions = (user, room, cursor?) =>
  user.call(wikiApi.listVersions, { params: { id: room.id }, query: { cursor } });
const getVersion = (user, room, version) =>
  user.call(wikiApi.getVersion, { params: { id: room.id, version } });
const restoreVersion = (user, room, body) =>
  user.call(wikiApi.restoreVersion, { params: { id: room.id }, body });

describe('saving', () => {
  test('a new room has an empty wiki at version 0', async ({ ken, room }) => {
    expect(await getWiki(ken, room)).toMatchObject({ body: '', version: 0, updatedBy: null });
  });

  test('a save records the body and its editor', async ({ hana, ken, room }) => {
    await saveWiki(ken, room, '# 手順');
    expect(await getWiki(hana, room)).toMatchObject({
      body: '# 手順',
      version: 1,
      updatedBy: ken.id,
      editor: { displayName: 'Ken Sato' },
    });
  });

  test('a save emits wiki:updated to the members', async ({ hana, ken, room }) => {
    const connection = await hana.connect();
    await saveWiki(ken, room, 'text');
    expect(await connection.hears('wiki:updated')).toEqual({ roomId: room.id, version: 1 });
  });

  test('a stale version is refused with the current wiki', async ({ hana, ken, room }) => {
    const current = await saveWiki(hana, room, 'first');
    await expect(saveWiki(ken, room, 'second')).rejects.toMatchObject({
      code: 'wiki_conflict',
      status: 409,
      details: { current },
    });
  });

  test('exactly one of two concurrent saves succeeds', async ({ hana, ken, room }) => {
    const results = await Promise.allSettled([saveWiki(hana, room, 'a'), saveWiki(ken, room, 'b')]);
    expect(results.map((result) => result.reason?.code ?? result.status).sort()).toEqual([
      'fulfilled',
      'wiki_conflict',
    ]);
  });

  test('an unchanged body adds no version', async ({ hana, ken, room }) => {
    const savedWiki = await saveWiki(hana, room, 'text');
    expect(await saveWiki(ken, room, 'text', 1)).toEqual(savedWiki);
  });

  test('the length limit counts code points', async ({ hana, room }) => {
    const body = '👋'.repeat(WIKI_LIMITS.bodyLength);
    await expectRefusal(saveWiki(hana, room, `${body}a`), 'wiki_too_long');
    expect((await saveWiki(hana, room, body)).body).toBe(body);
  });

  test('both members of a direct chat can save', async ({ hana, ken }) => {
    const chat = await createDirectChat(hana, ken);
    await saveWiki(hana, chat, 'a');
    expect(await saveWiki(ken, chat, 'b', 1)).toMatchObject({ body: 'b', version: 2 });
  });
});

describe('checkboxes', () => {
  test('concurrent changes to different checkboxes all apply', async ({ hana, ken, room }) => {
    const checkboxCount = 8;
    await saveWiki(hana, room, '- [ ] task\n'.repeat(checkboxCount));
    await Promise.all(
      Array.from({ length: checkboxCount }, (_, lineIndex) =>
        setCheckbox(lineIndex % 2 ? hana : ken, room, 1, lineIndex),
      ),
    );
    expect((await getWiki(hana, room)).body).toBe('- [x] task\n'.repeat(checkboxCount));
  });

  test('checking a checkbox twice is idempotent', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, '- [ ] a');
    await setCheckbox(hana, room, 1, 0);
    expect(await setCheckbox(ken, room, 1, 0)).toMatchObject({ body: '- [x] a', version: 2 });
  });

  test('a stale change follows its checkbox to the new line', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, '- [ ] a');
    await saveWiki(hana, room, '- [ ] new\n- [ ] a', 1);
    expect((await setCheckbox(ken, room, 1, 0)).body).toBe('- [ ] new\n- [x] a');
  });

  test('a stale change to a reworded checkbox is refused', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, '- [ ] Open the gate');
    const current = await saveWiki(hana, room, '- [ ] Close the gate', 1);
    await expect(setCheckbox(ken, room, 1, 0)).rejects.toMatchObject({
      code: 'wiki_checkbox_changed',
      details: { current },
    });
  });

  test('a line without a checkbox is refused', async ({ hana, room }) => {
    await saveWiki(hana, room, 'text');
    await expectRefusal(setCheckbox(hana, room, 1, 0), 'wiki_checkbox_not_found');
  });
});

describe('history', () => {
  test('each entry describes its change', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, '- [ ] Keys');
    await setCheckbox(ken, room, 1, 0);
    await setCheckbox(hana, room, 2, 0, false);
    await restoreVersion(ken, room, { version: 3, restoredVersion: 2 });
    expect((await listVersions(ken, room)).items).toMatchObject([
      { version: 4, updatedBy: ken.id, changeType: 'restore', restoredVersion: 2 },
      { version: 3, updatedBy: hana.id, changeType: 'uncheck', checkboxLabel: 'Keys' },
      { version: 2, updatedBy: ken.id, changeType: 'check', checkboxLabel: 'Keys' },
      { version: 1, updatedBy: hana.id, changeType: 'edit' },
    ]);
  });

  test('the cursor continues after the first page', async ({ hana, room }) => {
    for (let version = 0; version <= WIKI_LIMITS.historyPageSize; version++) {
      await saveWiki(hana, room, `body ${version}`, version);
    }
    const { next } = await listVersions(hana, room);
    expect(await listVersions(hana, room, next)).toMatchObject({
      items: [{ version: 1 }],
      next: null,
    });
  });

  test('an earlier version keeps its body', async ({ hana, ken, room }) => {
    const firstVersion = await saveWiki(hana, room, 'first');
    await saveWiki(ken, room, '', 1);
    expect(await getVersion(ken, room, 1)).toEqual(firstVersion);
  });

  test('an unknown version is refused', async ({ hana, room }) => {
    await expectRefusal(getVersion(hana, room, 1), 'wiki_version_not_found');
  });

  test('restoring appends the earlier body as a new version', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, 'first');
    await saveWiki(hana, room, 'second', 1);
    expect(await restoreVersion(ken, room, { version: 2, restoredVersion: 1 })).toMatchObject({
      body: 'first',
      version: 3,
    });
  });

  test('restoring from a stale version is refused', async ({ hana, ken, room }) => {
    await saveWiki(hana, room, 'first');
    await saveWiki(hana, room, 'second', 1);
    await expectRefusal(
      restoreVersion(ken, room, { version: 1, restoredVersion: 1 }),
      'wiki_conflict',
    );
  });
});

describe('access', () => {
  async function expectWritesRefused(user, room, expectedCode) {
    await expectRefusal(saveWiki(user, room, 'text'), expectedCode);
    await expectRefusal(setCheckbox(user, room, 1, 0), expectedCode);
    await expectRefusal(
      restoreVersion(user, room, { version: 1, restoredVersion: 1 }),
      expectedCode,
    );
  }

  test('every route answers 404 to a non-member', async ({ hana, aoi, room }) => {
    await saveWiki(hana, room, '- [ ] a');
    await expectRefusal(getWiki(aoi, room), 'room_not_found');
    await expectRefusal(listVersions(aoi, room), 'room_not_found');
    await expectRefusal(getVersion(aoi, room, 1), 'room_not_found');
    await expectWritesRefused(aoi, room, 'room_not_found');
  });

  test('a read-only room permits reads only', async ({ site }) => {
    const { room, owner, guest, disableCrossContact } = await createExternalRoom(site);
    await saveWiki(owner, room, '- [ ] a');
    await disableCrossContact(guest);
    await expectWritesRefused(guest, room, 'room_read_only');
    expect((await getWiki(guest, room)).body).toBe('- [ ] a');
  });
});
