import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId } from './common/fields';
import { timeZone } from './common/timeZone';

const SEPARATED_DATE = /^(\d{4})[-/.年−ー](\d{1,2})[-/.月−ー](\d{1,2})日?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

/** Rewrites `2027/1/8`, `2027年1月8日` and `20270108` as `2027-01-08`. */
function normalizeDate(value: string): string {
  const [, year, month, day] = SEPARATED_DATE.exec(value) ?? COMPACT_DATE.exec(value) ?? [];
  return month && day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : value;
}

const calendarDate = z
  .string()
  .normalize('NFKC')
  .trim()
  .overwrite(normalizeDate)
  .regex(z.regexes.date, { error: 'invalid_date', abort: true });

/** Both days are included, and begin at midnight in `timeZone`. */
export const transcriptRange = z
  .object({ from: calendarDate, to: calendarDate, timeZone })
  .refine(({ from, to }) => from <= to, { error: 'date_range_reversed', path: ['to'] });
export type TranscriptRange = z.infer<typeof transcriptRange>;

export const transcriptsApi = {
  exportTranscript: endpoint({
    method: 'GET',
    path: '/rooms/:id/transcript.csv',
    summary: 'As the owner, export the messages of a date range as CSV, oldest first',
    access: 'user',
    params: byId,
    query: transcriptRange,
    responseType: 'text/csv',
  }),
};
