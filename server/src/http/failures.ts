import type { FastifyBaseLogger } from 'fastify';
import { isRefusal, Refusal } from '@kairan/contract';

/** What to tell the client about any error. Only our own faults are logged. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (isRefusal(error)) return error;
  const { statusCode = 500, message } = error as { statusCode?: number; message?: string };
  if (statusCode === 413) return new Refusal('request_too_large');
  if (statusCode === 429) return new Refusal('too_many_requests');
  if (statusCode < 500) return new Refusal('invalid_request', { problem: message });
  log.error({ err: error }, 'unexpected failure');
  return new Refusal('server_error');
}
