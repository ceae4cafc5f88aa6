import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, counter, counterInQuery, id, listOf, text, time } from './common/fields';
import { person } from './people';

export const WIKI_LIMITS = { bodyLength: 20_000, historyPageSize: 50, checkboxLabelLength: 100 };

export const wiki = z.object({
  roomId: id,
  body: z.string().describe('Markdown'),
  version: counter.describe('0 until the first save'),
  updatedBy: id.nullable(),
  updatedAt: time.nullable(),
  editor: person.nullable().describe('The user identified by updatedBy'),
});
export type Wiki = z.infer<typeof wiki>;

const wikiHistoryEntry = z.object({
  version: counter,
  updatedBy: id,
  updatedAt: time,
  editor: person,
  changeType: z.enum(['edit', 'check', 'uncheck', 'restore']),
  checkboxLabel: z.string().nullable().describe('Set when changeType is check or uncheck'),
  restoredVersion: counter.nullable().describe('Set when changeType is restore'),
});
export type WikiHistoryEntry = z.infer<typeof wikiHistoryEntry>;

const baseVersion = counter.describe('The version that the client last read');

const wikiUpdate = z.object({
  body: text(WIKI_LIMITS.bodyLength, 'wiki_too_long'),
  version: baseVersion,
});
export type WikiUpdate = z.infer<typeof wikiUpdate>;

const wikiCheckboxUpdate = z.object({
  version: baseVersion,
  lineIndex: counter.describe('Zero-based line of the checkbox in the body of that version'),
  checked: z.boolean(),
});
export type WikiCheckboxUpdate = z.infer<typeof wikiCheckboxUpdate>;

const wikiRestoreRequest = z.object({ version: baseVersion, restoredVersion: counter });
export type WikiRestoreRequest = z.infer<typeof wikiRestoreRequest>;

export const wikiApi = {
  get: endpoint({
    method: 'GET',
    path: '/rooms/:id/wiki',
    summary: 'The current version of a room’s wiki',
    access: 'user',
    params: byId,
    answer: wiki,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/rooms/:id/wiki',
    summary: 'Save the wiki. A stale version gets 409 with `current`.',
    access: 'user',
    params: byId,
    body: wikiUpdate,
    answer: wiki,
  }),
  setCheckbox: endpoint({
    method: 'PUT',
    path: '/rooms/:id/wiki/checkbox',
    summary: 'Check or uncheck one checkbox. The version may be stale.',
    access: 'user',
    params: byId,
    body: wikiCheckboxUpdate,
    answer: wiki,
  }),
  listVersions: endpoint({
    method: 'GET',
    path: '/rooms/:id/wiki/versions',
    summary: 'The wiki’s history, newest first, without bodies',
    access: 'user',
    params: byId,
    query: z.object({ cursor: counterInQuery.optional() }),
    answer: listOf(wikiHistoryEntry),
  }),
  getVersion: endpoint({
    method: 'GET',
    path: '/rooms/:id/wiki/versions/:version',
    summary: 'One version of the wiki',
    access: 'user',
    params: byId.extend({ version: counterInQuery }),
    answer: wiki,
  }),
  restoreVersion: endpoint({
    method: 'POST',
    path: '/rooms/:id/wiki/restore',
    summary: 'Save an earlier body as a new version. A stale version gets 409 with `current`.',
    access: 'user',
    params: byId,
    body: wikiRestoreRequest,
    answer: wiki,
  }),
};
