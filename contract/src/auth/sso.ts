import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import { email } from '../people';
import { grant } from './signIn';

/** Where the server redirects after single sign-on, with a `code` or an `error` query parameter. */
export const SSO_RETURN_URLS = { browser: '/app/sso', phone: 'kairan://sso' };

const ssoCodeExchange = z.object({
  code: z.string().max(200, 'sso_expired'),
  verifier: z
    .string()
    .max(200, 'sso_expired')
    .optional()
    .describe('The preimage of `challenge`. A browser sends it in a cookie instead.'),
});
export type SsoCodeExchange = z.infer<typeof ssoCodeExchange>;

export const ssoApi = {
  check: endpoint({
    method: 'POST',
    path: '/auth/sso/check',
    summary: 'Check that an address can use single sign-on, before opening a browser',
    access: 'anyone',
    body: z.object({ email }),
  }),
  start: endpoint({
    method: 'GET',
    path: '/auth/sso/start',
    summary: 'Redirect to the identity provider of the address’s municipality',
    access: 'anyone',
    query: z.object({
      email,
      challenge: z
        .hash('sha256')
        .toLowerCase()
        .optional()
        .describe('Phones only: the hex SHA-256 digest of a random verifier'),
    }),
    redirects: true,
  }),
  callback: endpoint({
    method: 'GET',
    path: '/auth/sso/callback',
    summary: 'Receive the provider’s response, and redirect to the app with a one-time code',
    access: 'anyone',
    redirects: true,
  }),
  finish: endpoint({
    method: 'POST',
    path: '/auth/sso/finish',
    summary: 'Exchange a one-time code for tokens',
    access: 'anyone',
    body: ssoCodeExchange,
    answer: grant,
  }),
};
