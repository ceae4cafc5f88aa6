import { describe, expect } from 'vitest';
import { adminApi, peopleApi } from '@kairan/contract';
import { removeUser } from '../support/adminRequests';
import { ALL_MEMBERS, buildContent, sendContent } from '../support/mentions';
import { deleteMessage, editMessage, markRead } from '../support/messageRequests';
import { addMembers, getRoom, leaveRoom } from '../support/roomRequests';
import { searchTexts } from '../support/search';
import { expectRefusal, test } from '../support/serverTest';

const renameSelf = (user, displayName) =>
  user.call(peopleApi.changeProfile, { body: { displayName } });
const getUnreadMentionSeq = async (user, room) => (await getRoom(user, room)).unreadMentionSeq;
const pollLastMessage = (user, room) =>
  expect.poll(async () => (await getRoom(user, room)).lastMessage);

describe('sending', () => {
  test('a message keeps its readable text and its mentions', async ({ hana, ken, room }) => {
    const content = buildContent`👋 ${ken} and ${ALL_MEMBERS}`;
    expect(await sendContent(hana, room, content)).toMatchObject(content);
  });

  test('a plain message has no mentions field', async ({ hana, room }) => {
    expect(await hana.send(room.id, '@Ken Sato @all')).not.toHaveProperty('mentions');
  });

  test('an outdated name is replaced by the current one', async ({ hana, ken, room }) => {
    const outdatedKen = { ...ken, displayName: 'K' };
    const message = await sendContent(hana, room, buildContent`${outdatedKen}, ${ALL_MEMBERS}`);
    expect(message).toMatchObject(buildContent`${ken}, ${ALL_MEMBERS}`);
  });

  test('the id of a non-member reveals no name', async ({ hana, aoi, room }) => {
    const guessedUser = { id: aoi.id, displayName: 'someone' };
    const { text, mentions } = await sendContent(hana, room, buildContent`${guessedUser}`);
    expect({ text, mentions }).toEqual({ text: '@someone' });
  });

  test('4,000 visible characters with a mention are accepted', async ({ hana, ken, room }) => {
    const { text, mentions } = buildContent`${ken}`;
    const message = await hana.send(room.id, text.padEnd(4000, 'あ'), { mentions });
    expect(message.text).toHaveLength(4000);
  });

  test.for([
    ['does not start at an @', [[1, 3]]],
    ['extends past the text', [[0, 9]]],
    ['splits a surrogate pair', [[0, 3]]],
    [
      'overlaps another',
      [
        [0, 2],
        [0, 4],
      ],
    ],
  ])('a mention that %s is refused', async ([, ranges], { hana, room }) => {
    const mentions = ranges.map(([start, end]) => ({ userId: null, start, end }));
    await expectRefusal(hana.send(room.id, '@a👋', { mentions }), 'invalid_mention');
  });

  test('51 mentions are refused', async ({ hana, room }) => {
    const mentions = Array.from({ length: 51 }, (_, index) => ({
      userId: null,
      start: index * 4,
      end: index * 4 + 4,
    }));
    await expectRefusal(hana.send(room.id, '@all'.repeat(51), { mentions }), 'too_many_mentions');
  });
});

describe('a change of name', () => {
  test('by the user rewrites the text and the ranges', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ken} and ${hana}`);
    const renamedKen = await renameSelf(ken, '𠮷田 健');
    await pollLastMessage(hana, room).toMatchObject({
      ...buildContent`${renamedKen} and ${hana}`,
      editedAt: null,
    });
  });

  test('by an administrator reaches quotes', async ({ hana, ken, room }) => {
    const { id } = await sendContent(hana, room, buildContent`${ken}?`);
    await ken.send(room.id, 'Yes', { quotedMessageId: id });
    const body = { displayName: 'Ken Ito' };
    await hana.call(adminApi.updateUser, { params: { id: ken.id }, body });
    await pollLastMessage(hana, room).toMatchObject({ quote: { text: '@Ken Ito?' } });
  });

  test('reaches search', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ken}`);
    await renameSelf(ken, 'Ken Yamada');
    await expect.poll(() => searchTexts(hana, 'yamada')).toEqual(['@Ken Yamada']);
  });
});

describe('a removed user’s name', () => {
  test('is erased from stored mentions', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ken} お願いします`);
    await removeUser(hana, ken);
    await pollLastMessage(hana, room).toMatchObject({ text: '@削除されたユーザー お願いします' });
  });

  test('is erased from a message that was queued earlier', async ({ hana, ken, room }) => {
    await removeUser(hana, ken);
    const message = await sendContent(hana, room, buildContent`${ken} hello`);
    expect(message.text).toBe('@Former user hello');
  });

  test('is erased from a message edited after they left', async ({ hana, ken, room }) => {
    const message = await sendContent(hana, room, buildContent`${ken}`);
    await leaveRoom(ken, room);
    await editMessage(hana, message, buildContent`Thanks, ${ken}`);
    await removeUser(hana, ken);
    await pollLastMessage(hana, room).toMatchObject({ text: 'Thanks, @Former user' });
  });
});

describe('unreadMentionSeq', () => {
  test('is set only for the mentioned member', async ({ hana, ken, aoi }) => {
    const room = await hana.createRoom([ken, aoi]);
    await sendContent(hana, room, buildContent`${ken}`);
    expect(await getUnreadMentionSeq(ken, room)).toBe(1);
    expect(await getUnreadMentionSeq(aoi, room)).toBeNull();
  });

  test('is set by @all for everyone but the sender', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ALL_MEMBERS}`);
    expect(await getUnreadMentionSeq(ken, room)).toBe(1);
    expect(await getUnreadMentionSeq(hana, room)).toBeNull();
  });

  test('ignores an @all from before the user joined', async ({ hana, aoi, room }) => {
    await sendContent(hana, room, buildContent`${ALL_MEMBERS}`);
    await addMembers(hana, room, [aoi]);
    expect(await getUnreadMentionSeq(aoi, room)).toBeNull();
  });

  test('is cleared by reading the mention', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ken}`);
    await hana.send(room.id, 'Still unread');
    await markRead(ken, room, 1);
    expect(await getUnreadMentionSeq(ken, room)).toBeNull();
  });

  test('is cleared by an edit without mentions', async ({ hana, ken, room }) => {
    const message = await sendContent(hana, room, buildContent`${ken}`);
    await editMessage(hana, message, { text: 'Never mind' });
    expect(await getUnreadMentionSeq(ken, room)).toBeNull();
  });

  test('falls back to the earlier mention after a deletion', async ({ hana, ken, room }) => {
    await sendContent(hana, room, buildContent`${ken}`);
    await deleteMessage(hana, await sendContent(hana, room, buildContent`${ken}`));
    expect(await getUnreadMentionSeq(ken, room)).toBe(1);
  });
});
