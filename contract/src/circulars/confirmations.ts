import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import { byId, counter, id, listOf, time } from '../common/fields';
import { timeZone } from '../common/timeZone';
import { message } from '../messages';
import { person } from '../people';
import type { Room } from '../rooms';
import { choiceText, circular } from './definition';

export const MAX_ANSWER_AGE_MS = 365 * 24 * 60 * 60 * 1000;

const circularMessage = message.extend({ circular });
export type CircularMessage = z.infer<typeof circularMessage>;

export function isCircularMessage(value: z.infer<typeof message>): value is CircularMessage {
  return value.circular !== undefined;
}

const circularTotals = z.object({
  messageId: id,
  roomId: id,
  rev: counter.describe('The circular’s change count. The higher wins.'),
  recipientCount: counter,
  confirmedCount: counter,
  choiceCounts: z.array(counter),
});
export type CircularTotals = z.infer<typeof circularTotals>;

const choiceIndex = counter.nullable().describe('An index of the circular’s choices');

const circularStatus = z.object({
  totals: circularTotals,
  isRecipient: z.boolean(),
  confirmation: z.object({ choice: choiceIndex, confirmedAt: time, rev: counter }).nullable(),
});
export type CircularStatus = z.infer<typeof circularStatus>;

const confirmationRequest = z.object({
  choice: z
    .union([counter, choiceText])
    .nullish()
    .describe('The index or the text of a choice. Omitted for a circular without choices.'),
  ageMs: z
    .int()
    .min(0)
    .max(MAX_ANSWER_AGE_MS)
    .default(0)
    .describe('How long the answer was queued. It does not replace another session’s later one.'),
});
export type ConfirmationRequest = z.infer<typeof confirmationRequest>;

export const RECIPIENT_STATES = ['confirmed', 'read', 'unread'] as const;
export type RecipientState = (typeof RECIPIENT_STATES)[number];

const circularRecipient = z.object({
  user: person,
  state: z.enum(RECIPIENT_STATES),
  choice: choiceIndex,
  confirmedAt: time.nullable(),
  readAt: time.nullable(),
  unavailableReason: z
    .enum(['removed', 'suspended', 'left', 'readOnly'])
    .nullable()
    .describe('Why the recipient cannot answer now'),
});
export type CircularRecipient = z.infer<typeof circularRecipient>;

const circularBoard = z.object({
  message: circularMessage,
  totals: circularTotals,
  recipients: z.array(circularRecipient),
  remindedAt: time.nullable(),
  reminderDelayMs: counter.describe('The time until the next reminder is allowed, or 0'),
});
export type CircularBoard = z.infer<typeof circularBoard>;

export function canViewBoard(
  userId: string,
  room: Pick<Room, 'kind' | 'ownerId'>,
  { senderId }: { senderId: string },
): boolean {
  return senderId === userId || (room.kind === 'group' && room.ownerId === userId);
}

export const circularsApi = {
  listPending: endpoint({
    method: 'GET',
    path: '/circulars/pending',
    summary: 'The 100 newest circulars that await the caller’s answer',
    access: 'user',
    answer: listOf(circularMessage),
  }),
  getStatus: endpoint({
    method: 'GET',
    path: '/messages/:id/confirmation',
    summary: 'A circular’s totals and the caller’s own answer',
    access: 'user',
    params: byId,
    answer: circularStatus,
  }),
  confirm: endpoint({
    method: 'PUT',
    path: '/messages/:id/confirmation',
    summary: 'Answer a circular, or change the answer',
    access: 'user',
    params: byId,
    body: confirmationRequest,
    answer: circularStatus,
  }),
  getBoard: endpoint({
    method: 'GET',
    path: '/messages/:id/confirmations',
    summary: 'Every recipient’s state, for the circular’s sender and the room’s owner',
    access: 'user',
    params: byId,
    answer: circularBoard,
  }),
  exportBoard: endpoint({
    method: 'GET',
    path: '/messages/:id/confirmations.csv',
    summary: 'A circular’s record as CSV, for its sender and the room’s owner',
    access: 'user',
    params: byId,
    query: z.object({ timeZone }),
    responseType: 'text/csv',
  }),
  sendReminder: endpoint({
    method: 'POST',
    path: '/messages/:id/reminders',
    summary: 'Remind the recipients who have not answered, at most once in ten minutes',
    access: 'user',
    params: byId,
    answer: z.object({ remindedCount: counter }),
  }),
};
