import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import { byId, id, listOf, time } from '../common/fields';

/** A sign-in beyond this count ends the user's least recently active session. */
export const MAX_SESSIONS_PER_USER = 100;

/** The product token with which the phone app starts its User-Agent header. */
export const PHONE_CLIENT_NAME = 'Kairan';

const signedInDevice = z.object({
  id,
  isCurrent: z.boolean(),
  isMobile: z.boolean(),
  clientName: z.string().nullable().describe('The browser or app named by the User-Agent header'),
  osName: z.string().nullable(),
  createdAt: time,
  lastActiveAt: time.describe('The time of the last token refresh'),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

export const sessionsApi = {
  list: endpoint({
    method: 'GET',
    path: '/me/sessions',
    summary: 'The caller’s signed-in devices: the current one, then by last activity',
    access: 'user',
    answer: listOf(signedInDevice),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign out one of the caller’s devices',
    access: 'user',
    params: byId,
  }),
  revokeOthers: endpoint({
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'Sign out all of the caller’s devices except the current one',
    access: 'user',
  }),
};
