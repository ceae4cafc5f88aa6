import type * as z from 'zod';
import { isRefusalCode, Refusal } from '@kairan/contract';

/** Parses input, or throws the refusal that names its first problem. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path = [], message = '' } = result.error.issues[0] ?? {};
  const field = path.join('.') || undefined;
  if (isRefusalCode(message)) throw new Refusal(message, { field });
  throw new Refusal('invalid_request', {
    field,
    problem: field ? `${field}: ${message}` : message,
  });
}
