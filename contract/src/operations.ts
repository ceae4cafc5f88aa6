import * as z from 'zod';
import { endpoint } from './common/endpoint';

/** The limit for a JSON request body and for a socket packet. */
export const MAX_PAYLOAD_BYTES = 1024 * 1024;
/** Counted on each server, across all of the user's devices and browser tabs. */
export const MAX_SOCKETS_PER_USER = 100;

export const operationsApi = {
  health: endpoint({
    method: 'GET',
    path: '/healthz',
    summary: 'Answers 200 while the server can serve',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  }),
};
