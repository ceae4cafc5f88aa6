import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { counter, listOf, time } from './common/fields';
import { userRole } from './people';

export const ROSTER_LIMITS = { rowCount: 20_000, fileSizeMB: 10 };

const rosterAttributes = z.object({
  displayName: z.string(),
  department: z.string(),
  role: userRole,
});

/** The outcome of one row. Without a problem, the attributes are the user's after the import. */
const rosterItem = rosterAttributes.extend({
  row: z.int().describe('The 1-based row number, as a spreadsheet shows it'),
  email: z.string(),
  role: userRole.nullable().describe('Null for a row with a problem'),
  action: z.enum(['invite', 'update', 'unchanged', 'problem']),
  previous: rosterAttributes.nullable().describe('The attributes before an update'),
  problem: z.string().nullable().describe('Why the row is skipped'),
});
export type RosterItem = z.infer<typeof rosterItem>;

const rosterResult = listOf(rosterItem).extend({
  importedAt: time.nullable().describe('Null for a preview'),
  ignoredColumns: z.array(z.string()).describe('Headings that the import does not recognise'),
});
export type RosterResult = z.infer<typeof rosterResult>;

const mailProgress = z.object({
  totalCount: counter,
  unsentCount: counter.describe('Queued or failed'),
  failedCount: counter,
});
export type MailProgress = z.infer<typeof mailProgress>;

export const rosterApi = {
  getMailProgress: endpoint({
    method: 'GET',
    path: '/admin/roster/progress',
    summary: 'The delivery progress of one import’s invitations',
    access: 'admin',
    query: z.object({ importedAt: time }),
    answer: mailProgress,
  }),
  getTemplate: endpoint({
    method: 'GET',
    path: '/admin/roster/template.csv',
    summary: 'An empty roster with headings in the language of Accept-Language',
    access: 'admin',
    responseType: 'text/csv',
  }),
  importRoster: endpoint({
    method: 'POST',
    path: '/admin/roster',
    summary: 'Preview a CSV or XLSX roster, or import it with apply=true',
    access: 'admin',
    query: z.object({
      apply: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(false),
    }),
    multipart: z.object({ file: z.file() }),
    answer: rosterResult,
  }),
};
