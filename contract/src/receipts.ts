import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, counter, counterInQuery, id, time } from './common/fields';
import { person } from './people';

export const READ_COUNTS_AT_ONCE = 200;

const readCounts = z.object({
  roomId: id,
  fromSeq: counter,
  toSeq: counter,
  counts: z
    .array(counter)
    .describe('One for each message, ending at toSeq. A long range has only its newest 200.'),
  countedAt: z.number(),
});
export type ReadCounts = z.infer<typeof readCounts>;

const receipts = z.object({
  read: z.array(z.object({ user: person, readAt: time })),
  unread: z.array(z.object({ user: person })),
});
export type Receipts = z.infer<typeof receipts>;

export const receiptsApi = {
  markRead: endpoint({
    method: 'POST',
    path: '/rooms/:id/read',
    summary: 'Move one’s read marker forward',
    access: 'user',
    params: byId,
    body: z.object({ seq: counter }),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/rooms/:id/read-counts',
    summary: 'How many have read each message of a range',
    access: 'user',
    params: byId,
    query: z.object({ fromSeq: counterInQuery, toSeq: counterInQuery }),
    answer: readCounts,
  }),
  ofMessage: endpoint({
    method: 'GET',
    path: '/messages/:id/receipts',
    summary: 'Who has read a message, and when, and who has not',
    access: 'user',
    params: byId,
    answer: receipts,
  }),
};
