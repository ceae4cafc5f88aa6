import { expect, test } from 'vitest';
import { buildRows, getRowKey } from '../../app/src/features/chat/rows';

const FRIDAY = new Date(2027, 0, 8).getTime();
const SATURDAY = new Date(2027, 0, 9).getTime();

function createMessage(seq: number, timeMs: number, senderId = 'hana') {
  const createdAt = new Date(timeMs).toISOString();
  return { id: `message-${seq}`, seq, senderId, clientId: 'client-1', createdAt };
}

test('a day row separates the last millisecond of a day from midnight', () => {
  const messages = [
    createMessage(1, FRIDAY),
    createMessage(2, SATURDAY - 1),
    createMessage(3, SATURDAY),
  ];

  expect(buildRows(messages, [], undefined)).toEqual([
    FRIDAY,
    messages[0],
    messages[1],
    SATURDAY,
    messages[2],
  ]);
});

test('no day row precedes the first message while older ones are unloaded', () => {
  const messages = [createMessage(51, FRIDAY), createMessage(52, FRIDAY + 1)];

  expect(buildRows(messages, [], undefined)).toEqual(messages);
});

test('an unsent message on a later day gets a day row', () => {
  const message = createMessage(1, FRIDAY);
  const entry = { queuedAt: SATURDAY + 1 };

  expect(buildRows([message], [entry], undefined)).toEqual([FRIDAY, message, SATURDAY, entry]);
});

test('an own message keeps its key when it is acknowledged', () => {
  const message = createMessage(1, FRIDAY);
  const entry = { outgoing: { clientId: message.clientId } };

  expect(getRowKey(message, 'hana')).toBe(getRowKey(entry, 'hana'));
});

test('two senders with the same clientId get different keys', () => {
  expect(getRowKey(createMessage(1, FRIDAY), 'hana')).not.toBe(
    getRowKey(createMessage(2, FRIDAY, 'ken'), 'hana'),
  );
});
