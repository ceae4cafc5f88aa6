import type { FastifyBaseLogger } from 'fastify';
import { isRefusal, Refusal } from '@kairan/contract';
import { isConnectionError } from '../db/connectionErrors';

/** Maps any error to the refusal for the client. Only server-side failures are logged. */
export function mapErrorToRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (isRefusal(error)) return error;
  const { statusCode = 500, message } = error as { statusCode?: number; message?: string };
  if (statusCode === 413) return new Refusal('request_too_large');
  if (statusCode === 429) return new Refusal('too_many_requests');
  if (statusCode < 500) return new Refusal('invalid_request', { problem: message });
  if (isConnectionError(error)) {
    log.warn({ err: error }, 'a connection failed during a request');
    return new Refusal('unreachable');
  }
  log.error({ err: error }, 'unexpected failure');
  return new Refusal('server_error');
}
