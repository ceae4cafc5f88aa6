import type * as z from 'zod';
import { openBase } from '../base';
import type { Base } from '../context';
import { check } from '../http/check';
import { readSettings } from '../settings';

/** Makes a command's action: checks its options, runs it against the database, prints its result. */
export function withBase<Options extends z.ZodType>(
  schema: Options,
  run: (base: Base, options: z.output<Options>) => Promise<string>,
) {
  return async (given: unknown) => {
    const options = check(schema, given);
    const base = await openBase(readSettings(process.env));
    try {
      console.log(await run(base, options));
    } finally {
      await base.stop();
    }
  };
}
