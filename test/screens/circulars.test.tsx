import { expect, test } from '@jest/globals';
import { addDays, set } from 'date-fns';
import { answerCircular, getCircularStatus, sendCircular } from '../support/circulars';
import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  openRoom,
  pressControl,
  renderSignedInApp,
} from '../support/phone';

test('a deadline typed on the number pad is sent with the circular', async () => {
  const { hana, ken, room } = await createFixtures();
  const connection = await ken.connect();
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await pressControl('Ask for confirmation');
  await pressControl(/^Safety check/, 'radio');
  await pressControl('Date and time', 'radio');
  await pressControl('Next week');
  const dueDay = addDays(Date.now(), 8);
  await pressControl(new RegExp(`day ${dueDay.getDate()} `), 'radio');
  await fillField('Time', '930');
  await pressControl('Add to message');
  await findByText('Asks for confirmation');
  await pressControl('Send');
  await findByText('0 of 1 confirmed');

  const expectedDueAt = set(dueDay, { hours: 9, minutes: 30, seconds: 0, milliseconds: 0 });
  expect((await connection.hears('message:new')).circular.dueAt).toBe(expectedDueAt.toISOString());
});

test('a recipient answers from the strip above the room list', async () => {
  const { hana, ken, room } = await createFixtures();
  const message = await sendCircular(hana, room);
  await renderSignedInApp(ken);

  await pressControl(/^1 circular awaits your answer/);
  await pressControl(/^Need help/, 'radio');
  await findByText(/^Answered at/);

  expect((await getCircularStatus(ken, message)).confirmation.choice).toBe(2);
});

test('the board shows an answer that arrives while it is open', async () => {
  const { hana, ken, room } = await createFixtures();
  const message = await sendCircular(hana, room);
  await renderSignedInApp(hana);
  await openRoom(room.name);
  await pressControl('View answers');
  await findByRole('checkbox', 'Unread: 1');

  await answerCircular(ken, message, 2);

  expect(await findByRole('button', /Ken Sato.*Need help/)).toBeOnTheScreen();
});
