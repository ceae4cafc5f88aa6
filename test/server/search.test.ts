import { describe, expect } from 'vitest';
import {
  filesApi,
  peopleApi,
  QUERY_MAX_LENGTH,
  SEARCH_PAGE_SIZES,
  searchApi,
} from '@kairan/contract';
import { insertHistory } from '../../dev/populate';
import { CANDIDATES_PER_REQUEST } from '../../server/src/features/search/matches';
import { deleteMessage } from '../support/messageRequests';
import { drainSearchQueue, searchAllPages, searchTexts } from '../support/search';
import { expectRefusal, test } from '../support/serverTest';
import { createFile, uploadFile } from '../support/uploads';

async function sendTextWithFile(user, room, text: string, fileName: string) {
  const { id } = await uploadFile(user, createFile(room, { fileName }));
  return user.send(room.id, text, { attachmentIds: [id] });
}

async function searchRoomNames(user, q = '') {
  return (await user.call(searchApi.rooms, { query: { q } })).items.map(({ name }) => name);
}

describe('matching', () => {
  test.for([
    ['予算', '明日の予算会議', '予定の算出'],
    ['10号', '台風１０号', '台風１１号'],
    ['税', '固定資産税の通知', '固定資産の通知'],
    ['BUDGET', 'Ｂｕｄｇｅｔ draft', 'Budge it'],
    ['がいど', '防災ｶﾞｲﾄﾞ', '防災カイト'],
    ['ゴミ', 'ごみ収集', 'こみ収集'],
    ['令和', '㋿8年度', '平成8年度'],
    ['𠮷', '𠮷田さん', '吉田さん'],
    ['👋', 'Hello 👋', 'Hello 👍'],
    ['会議　予算', '予算についての会議', '予算についての資料'],
    ['5%', '5% up', '50 up'],
    ['a_c', 'a_c', 'abc'],
    ['\\', 'C:\\share', 'C:/share'],
    [`"it's"`, `say "it's"`, `say it's`],
  ])('%s matches %s but not %s', async ([query, expectedText, otherText], { site, hana, room }) => {
    await hana.send(room.id, expectedText);
    await hana.send(room.id, otherText);
    await drainSearchQueue(site.db);
    expect(await searchTexts(hana, query)).toEqual([expectedText]);
  });

  test('a blank query matches nothing', async ({ hana, room }) => {
    await hana.send(room.id, 'Budget draft');
    expect(await searchTexts(hana, ' 　')).toEqual([]);
  });

  test('words match across the text and a file name', async ({ site, hana, room }) => {
    await sendTextWithFile(hana, room, '最新版です', '避難所一覧.pdf');
    await drainSearchQueue(site.db);
    const [result] = await searchAllPages(hana, '避難所 最新');
    expect(result.fileNameExcerpts).toEqual([
      [
        { text: '避難所', isMatch: true },
        { text: '一覧.pdf', isMatch: false },
      ],
    ]);
  });

  test('a deleted file’s name does not match', async ({ site, hana, room }) => {
    const { attachmentIds } = await sendTextWithFile(hana, room, '最新版です', '避難所一覧.pdf');
    await drainSearchQueue(site.db);
    await hana.call(filesApi.remove, { params: { id: attachmentIds[0] } });
    expect(await searchTexts(hana, '避難所')).toEqual([]);
  });

  test('deleting a message erases its n-grams from the index', async ({ site, hana, room }) => {
    const { id } = await hana.send(room.id, 'Confidential');
    await drainSearchQueue(site.db);
    await deleteMessage(hana, { id });
    await drainSearchQueue(site.db);
    const { signature } = await site.db
      .selectFrom('searchBlocks')
      .select('signature')
      .where('roomId', '=', room.id)
      .executeTakeFirstOrThrow();
    expect(new Set(signature)).toEqual(new Set([0]));
  });

  test('the directory folds names and ignores their spaces', async ({ town, hana }) => {
    const { id } = await town.addStaff('ヤマダ　太郎');
    const { items } = await hana.call(peopleApi.directory, { query: { q: 'やまだ太郎' } });
    expect(items).toMatchObject([{ id }]);
  });
});

describe('paging', () => {
  test('pages are ordered newest first across rooms', async ({ site, hana }) => {
    const rooms = await Promise.all([1, 2, 3].map(() => hana.createRoom([])));
    const messages = Array.from({ length: 4800 }, (_, index) => ({
      roomId: rooms[index % rooms.length].id,
      senderId: hana.id,
      text: index % 31 === 0 ? `Report ${index}` : 'Note',
      createdAt: new Date(Date.UTC(2026, 3, 1, 0, index)),
    }));
    for (const { id } of rooms) {
      await insertHistory(
        site.db,
        id,
        messages.filter(({ roomId }) => roomId === id),
      );
    }
    await drainSearchQueue(site.db);
    const expectedTexts = messages.map(({ text }) => text).filter((text) => text !== 'Note');
    expect(await searchTexts(hana, 'report')).toEqual(expectedTexts.toReversed());
  });

  test('a request that reaches the candidate limit returns a cursor', async ({
    site,
    hana,
    room,
  }) => {
    // These contain every bigram of the query, so each is a false positive.
    const otherTexts = Array(2 * CANDIDATES_PER_REQUEST).fill('予算 算会 会議');
    const messages = ['予算会議', ...otherTexts].map((text) => ({ senderId: hana.id, text }));
    await insertHistory(site.db, room.id, messages);
    await drainSearchQueue(site.db);
    const firstPage = await hana.call(searchApi.messages, { query: { q: '予算会議' } });
    expect(firstPage).toMatchObject({ items: [], next: expect.any(String) });
    expect(await searchTexts(hana, '予算会議')).toEqual(['予算会議']);
  });
});

describe('refusals', () => {
  test('filtering by a room requires membership', async ({ aoi, room }) => {
    await expectRefusal(searchTexts(aoi, 'budget', room.id), 'room_not_found');
  });

  test('a query over the length limit is refused', async ({ hana }) => {
    await expectRefusal(searchTexts(hana, 'a'.repeat(QUERY_MAX_LENGTH + 1)), 'text_too_long');
  });

  test('a malformed cursor is refused', async ({ hana }) => {
    for (const cursor of ['invalid', `1e30_1_${hana.id}`, `1_${2 ** 31}_${hana.id}`]) {
      const request = hana.call(searchApi.messages, { query: { q: 'a', cursor } });
      await expectRefusal(request, 'invalid_request');
    }
  });
});

describe('rooms', () => {
  test('an empty query lists only open rooms not yet joined', async ({ hana, aoi }) => {
    await hana.createRoom([], { name: 'Open', visibility: 'open' });
    await hana.createRoom([], { name: 'Closed' });
    await hana.createRoom([aoi], { name: 'Joined', visibility: 'open' });
    expect(await searchRoomNames(aoi)).toEqual(['Open']);
  });

  test('words match the folded name and description', async ({ hana, aoi }) => {
    await hana.createRoom([], {
      name: 'ＤＸ推進',
      description: 'ペーパーレス化',
      visibility: 'open',
    });
    await hana.createRoom([], { name: 'DX研修', visibility: 'open' });
    expect(await searchRoomNames(aoi, 'dx ぺーぱー')).toEqual(['ＤＸ推進']);
  });

  test('another municipality’s room is listed only if both allow contact', async ({
    site,
    aoi,
  }) => {
    const hostTown = await site.addTown('Aoba Town', { allowCrossContact: true });
    const openTown = await site.addTown('Sakura Village', { allowCrossContact: true });
    const host = await hostTown.addStaff('Daisuke Ito');
    await host.createRoom([], { name: 'River liaison', visibility: 'open' });
    await aoi.createRoom([], { name: 'Internal', visibility: 'open' });
    expect(await searchRoomNames(await openTown.addStaff('Yui Abe'))).toEqual(['River liaison']);
    expect(await searchRoomNames(aoi)).toEqual([]);
  });

  test('the cursor continues the list in name order', async ({ hana, aoi }) => {
    const names = Array.from(
      { length: SEARCH_PAGE_SIZES.rooms + 1 },
      (_, index) => `Room ${100 + index}`,
    );
    await Promise.all(names.map((name) => hana.createRoom([], { name, visibility: 'open' })));
    const { next } = await aoi.call(searchApi.rooms, { query: {} });
    const secondPage = await aoi.call(searchApi.rooms, { query: { cursor: next } });
    expect(secondPage).toMatchObject({ items: [{ name: names.at(-1) }], next: null });
  });
});
