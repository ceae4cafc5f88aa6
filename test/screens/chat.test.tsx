import { expect, test } from '@jest/globals';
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

test('a message typed in the composer reaches the other member', async () => {
  const { hana, ken, room } = await createFixtures();
  const connection = await ken.connect();
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await fillField('Message', 'Blankets are on the way');
  await pressControl('Send');

  expect(await findByRole('button', 'Read by 0')).toBeOnTheScreen();
  expect(await connection.hears('message:new')).toMatchObject({ text: 'Blankets are on the way' });
});

test('an incoming message appears in the open room', async () => {
  const { hana, ken, room } = await createFixtures();
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await findByText('No messages yet. Write the first one.');

  await ken.send(room.id, 'East gym is open');

  expect(await findByText('East gym is open')).toBeOnTheScreen();
});

test('a long press on a message opens its menu', async () => {
  const { hana, ken, room } = await createFixtures();
  await ken.send(room.id, 'East gym is open');
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await longPressText('East gym is open');

  expect(await findByRole('button', 'Quote')).toBeOnTheScreen();
});

test('the receipts sheet lists the members who have not read a message', async () => {
  const { hana, room } = await createFixtures();
  await hana.send(room.id, 'Which shelters are open?');
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await pressControl('Read by 0');
  await pressControl('Unread 1', 'tab');

  expect(await findByText('Ken Sato')).toBeOnTheScreen();
});
