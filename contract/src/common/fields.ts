/** Building blocks of the schemas. A failed check's message is a refusal code. */

import * as z from 'zod';
import type { RefusalCode } from '../refusals';
import { lengthOf } from './text';

export const QUERY_MAX_LENGTH = 200;

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** Normalized to UTC, because ISO 8601 allows years, offsets and fractions that PostgreSQL rejects. */
export const time = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => Date.parse(value) >= 0 && Date.parse(value) <= MAX_TIME_MS, {
    error: 'Expected a time in the years 1970 to 9999',
    abort: true,
  })
  .overwrite((value) => new Date(value).toISOString());

const POSTGRES_INTEGER_MAX = 2 ** 31 - 1;
export const counter = z.int().min(0).max(POSTGRES_INTEGER_MAX);
export const counterInQuery = z.coerce.number<number>().pipe(counter);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(maxLength: number, tooLong: RefusalCode = 'text_too_long') {
  return z
    .string()
    .refine((value) => !UNSTORABLE.test(value), 'unstorable_text' satisfies RefusalCode)
    .refine((value) => lengthOf(value) <= maxLength, tooLong)
    .meta({ maxLength });
}

/** Text for one line: trimmed, with any line breaks and tabs turned into a space. */
export function line(maxLength: number, tooLong?: RefusalCode) {
  return text(maxLength, tooLong).overwrite((value) => value.replace(/[\t-\r]+/g, ' ').trim());
}

export const searchText = line(QUERY_MAX_LENGTH);

/** A cursor is the values of `parts`, a tuple schema, joined by underscores. */
export function createCursorSchema<Parts extends z.ZodType>(parts: Parts) {
  return z
    .string()
    .transform((cursor): unknown => cursor.split('_'))
    .pipe(parts);
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  next: string | null;
}
