import * as z from 'zod';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** The IANA time zone in which an export writes its timestamps. */
export const timeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Expected an IANA time zone name, such as Asia/Tokyo')
  .default('Asia/Tokyo');
