import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildContent } from '../support/mentions';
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
import { setReaction } from '../support/reactions';

test('a member chosen by touch is sent as a mention', async () => {
  const { hana, ken, room } = await createFixtures();
  const connection = await ken.connect();
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await fillField('Message', '確認＠ke');
  await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });
  await pressControl(/^Ken Sato/, 'option');
  await pressControl('Send');

  expect(await connection.hears('message:new')).toMatchObject(buildContent`確認${ken}`);
});

test('an emoji from the message menu becomes a selected chip', async () => {
  const { hana, ken, room } = await createFixtures();
  await ken.send(room.id, 'East gym is open');
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await longPressText('East gym is open');
  await pressControl('React with 👍', 'checkbox');

  expect(await findByRole('checkbox', '👍 from 1 person')).toBeChecked();
});

test('a long press on a chip lists who reacted', async () => {
  const { hana, ken, room } = await createFixtures();
  await setReaction(ken, await hana.send(room.id, 'Blankets are on the way'), '🙏');
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await fireEvent(await findByRole('checkbox', '🙏 from 1 person'), 'longPress');

  expect(await findByText('Ken Sato')).toBeOnTheScreen();
});
