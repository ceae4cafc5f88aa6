import * as z from 'zod';
import { circular, outgoingCircular } from './circulars/definition';
import { endpoint } from './common/endpoint';
import { byId, counter, counterInQuery, id, text, time } from './common/fields';
import { attachment } from './files';
import { hasValidMentions, mentionList } from './mentions';
import { person } from './people';
import { reactionFields } from './reactions';

export const MESSAGE_LIMITS = {
  textLength: 4000,
  quoteLength: 200,
  attachments: 10,
  page: 50,
  largestPage: 200,
  editWindowMs: 24 * 60 * 60 * 1000,
};

const quote = z.object({
  seq: counter,
  senderId: id,
  text: z.string().describe('The start of the original’s text, or the name of its first file'),
  deleted: z.boolean(),
});
export type Quote = z.infer<typeof quote>;

export const message = z.object({
  id,
  roomId: id,
  seq: counter.describe('Position in the room, from 1, without gaps'),
  rev: counter.describe('The room’s change count at this message’s last change. The higher wins.'),
  clientId: id,
  senderId: id,
  text: z.string(),
  mentions: mentionList.optional().describe('Present if text has mentions'),
  quotedMessageId: id.nullable(),
  quote: quote.nullable(),
  attachmentIds: z.array(id),
  attachments: z.array(attachment),
  circular: circular.optional().describe('Present if the message asks for confirmation'),
  editedAt: time.nullable(),
  deleted: z.boolean(),
  createdAt: time,
  readCount: counter,
  countedAt: z.number().describe('Orders values of readCount, which change without a new rev'),
  ...reactionFields.shape,
});
export type Message = z.infer<typeof message>;

export const messageText = text(MESSAGE_LIMITS.textLength, 'message_too_long');

export function hasContent(content: { text: string; attachmentIds?: string[] }): boolean {
  return content.text.trim() !== '' || Boolean(content.attachmentIds?.length);
}

export const outgoingMessage = z
  .object({
    roomId: id,
    clientId: id,
    text: messageText.default(''),
    mentions: mentionList.optional(),
    quotedMessageId: id.nullish(),
    attachmentIds: z.array(id).max(MESSAGE_LIMITS.attachments).optional(),
    circular: outgoingCircular.nullish(),
  })
  .refine(hasContent, 'message_empty')
  .refine(hasValidMentions, 'invalid_mention');
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

export function isWithinEditWindow(createdAt: string, now: number): boolean {
  return now - Date.parse(createdAt) <= MESSAGE_LIMITS.editWindowMs;
}

/** The link that opens a message in the app. */
export function getMessageUrl(serverUrl: string, { roomId, seq }: Pick<Message, 'roomId' | 'seq'>) {
  return `${serverUrl}/app/rooms/${roomId}?seq=${seq}`;
}

const pageRequest = z
  .object({
    beforeSeq: counterInQuery.optional(),
    afterSeq: counterInQuery.optional(),
    aroundSeq: counterInQuery.optional(),
    afterRev: counterInQuery.optional(),
    limit: counterInQuery
      .pipe(z.int().min(1).max(MESSAGE_LIMITS.largestPage))
      .default(MESSAGE_LIMITS.page),
  })
  .refine(
    ({ limit: _, ...places }) => Object.values(places).filter((at) => at !== undefined).length <= 1,
    'Give only one of beforeSeq, afterSeq, aroundSeq and afterRev',
  );
export type PageRequest = z.infer<typeof pageRequest>;

const messagePage = z.object({
  items: z.array(message),
  next: counter
    .nullable()
    .describe('The next afterSeq or afterRev if one was given, otherwise the next beforeSeq'),
  rev: counter.describe('The items reflect every change to the room up to this rev'),
  people: z.array(person).describe('The senders, and the senders of quoted messages'),
});
export type MessagePage = z.infer<typeof messagePage>;

export const messagesApi = {
  page: endpoint({
    method: 'GET',
    path: '/rooms/:id/messages',
    summary: 'A page of messages, oldest first. The newest page unless a place is given.',
    access: 'user',
    params: byId,
    query: pageRequest,
    answer: messagePage,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/messages/:id',
    summary: 'Edit one’s own message within 24 hours',
    access: 'user',
    params: byId,
    body: z
      .object({ text: messageText, mentions: mentionList.optional() })
      .refine(hasValidMentions, 'invalid_mention'),
    answer: message,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Erase one’s own message and its files',
    access: 'user',
    params: byId,
    answer: message,
  }),
};
