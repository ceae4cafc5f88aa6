import { config as loadEnvFile } from 'dotenv';
import { isRefusal } from '@kairan/contract';
import { explain } from './i18n/translate';

/** Runs an entry point with `.env` loaded, and ends a failure with one message and no stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  loadEnvFile({ quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
}

function formatError(error: unknown): string {
  if (isRefusal(error)) return explain(error, 'en').message;
  if (error instanceof AggregateError) return error.errors.map(formatError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error
    ? `${error.message}: ${formatError(error.cause)}`
    : error.message;
}
