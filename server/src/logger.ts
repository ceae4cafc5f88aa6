import { pino, stdSerializers, stdTimeFunctions, type Logger } from 'pino';
import type { Settings } from './settings';

/** An allowlist, because libraries attach rows, tokens and credentials to their errors. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { type, code, message, stack } = stdSerializers.err(error);
  return { type, code, message, stack };
}

export function createLogger({ LOG_LEVEL }: Settings): Logger {
  return pino({
    level: LOG_LEVEL,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: serializeError },
  });
}
