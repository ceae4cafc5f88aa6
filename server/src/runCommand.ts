import { config as loadEnvFile } from 'dotenv';
import { isRefusal } from '@kairan/contract';
import { explain } from './i18n/translate';

/** Runs an entry point with `.env` loaded, and ends a failure with one message and no stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  loadEnvFile({ quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(describe(error));
    process.exitCode = 1;
  }
}

function describe(error: unknown): string {
  if (isRefusal(error)) return explain(error, 'en').message;
  if (error instanceof AggregateError) return error.errors.map(describe).join('\n');
  return error instanceof Error ? error.message : String(error);
}
