import { expect, test } from '@jest/globals';
import { bookmarksApi } from '@kairan/contract';
import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  longPressText,
  openRoom,
  pressControl,
  renderSignedInApp,
} from '../support/phone';

test('a result highlights the match in its original width', async () => {
  const { hana, ken, room } = await createFixtures();
  await ken.send(room.id, '台風１０号が接近しています');
  await renderSignedInApp(hana);
  await pressControl('Search');

  await fillField('Keywords', '10号');

  expect(await findByText('１０号')).toHaveStyle({ fontWeight: '600' });
});

test('the room filter excludes the other rooms’ messages', async () => {
  const { hana, ken, room } = await createFixtures();
  await ken.send(room.id, 'Budget draft');
  await hana.createRoom([], { name: 'Autumn festival' });
  await renderSignedInApp(hana);
  await pressControl('Search');
  await fillField('Keywords', 'budget');
  await findByText('Budget');

  await pressControl('Search in: All rooms');
  await pressControl('Autumn festival', 'radio');

  expect(await findByText('No matches.')).toBeOnTheScreen();
});

test('the remove button deletes a bookmark', async () => {
  const { hana, ken, room } = await createFixtures();
  const { id } = await ken.send(room.id, 'East gym is open');
  await hana.call(bookmarksApi.create, { body: { messageId: id } });
  await renderSignedInApp(hana);
  await pressControl('Read later');

  await pressControl('Remove from Read later');

  await findByText('Removed from Read later');
  expect((await hana.call(bookmarksApi.list)).items).toHaveLength(0);
});

test('the menu of a bookmarked message offers to remove the bookmark', async () => {
  const { hana, ken, room } = await createFixtures();
  const { id } = await ken.send(room.id, 'East gym is open');
  await hana.call(bookmarksApi.create, { body: { messageId: id } });
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await longPressText('East gym is open');

  expect(await findByRole('button', 'Remove from Read later')).toBeOnTheScreen();
});
