import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import { text } from '../common/fields';
import { lengthOf } from '../common/text';
import { email, me } from '../people';

export const PASSWORD_LIMITS = { min: 12, max: 128 };

/** With this header set to `cookie`, the refresh token travels in a cookie and in no body. */
export const SESSION_MODE_HEADER = 'x-kairan-session';

export const newPassword = text(PASSWORD_LIMITS.max, 'password_length').refine(
  (value) => lengthOf(value) >= PASSWORD_LIMITS.min,
  'password_length',
);

export const credentials = z.object({
  email,
  password: text(PASSWORD_LIMITS.max, 'password_length').min(1, 'password_required'),
});

export const passwordChoice = z.object({
  code: z.string().trim().min(1, 'invalid_code').max(200, 'invalid_code'),
  password: newPassword,
});

export const passwordResetRequest = z.object({ email });

export const passwordChange = z.object({
  currentPassword: credentials.shape.password,
  newPassword,
});

export const grant = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: me,
});
export type Grant = z.infer<typeof grant>;

const heldToken = z.object({ refreshToken: z.string().max(1000).optional() });

export const authApi = {
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with email and password',
    access: 'anyone',
    body: credentials,
    answer: grant,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'anyone',
    body: heldToken,
    answer: grant,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    access: 'anyone',
    body: heldToken,
  }),
  setPassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Set a password with a mailed code, and sign in',
    access: 'anyone',
    body: passwordChoice,
    answer: grant,
  }),
  requestPasswordReset: endpoint({
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mail a password reset link. The response is 204 whether or not the account exists.',
    access: 'anyone',
    body: passwordResetRequest,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the caller’s password, and end their other sessions',
    access: 'user',
    body: passwordChange,
  }),
};
