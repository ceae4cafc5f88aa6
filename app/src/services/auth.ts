import {
  authApi,
  isRefusalCode,
  operationsApi,
  Refusal,
  sessionsApi,
  ssoApi,
  type SsoCodeExchange,
} from '@kairan/contract';
import type { Http } from './http';

export const checkHealth = (http: Http) => http.call(operationsApi.health, {});

export const logIn = (http: Http, body: { email: string; password: string }) =>
  http.call(authApi.login, { body });

export const setPassword = (http: Http, body: { code: string; password: string }) =>
  http.call(authApi.setPassword, { body });

export const refreshTokens = (http: Http, refreshToken?: string) =>
  http.call(authApi.refresh, { body: { refreshToken } });

export const logOut = (http: Http, refreshToken?: string) =>
  http.call(authApi.logout, { body: { refreshToken } });

export const requestPasswordReset = (http: Http, email: string) =>
  http.call(authApi.requestPasswordReset, { body: { email } });

export const changePassword = (
  http: Http,
  body: { currentPassword: string; newPassword: string },
) => http.call(authApi.changePassword, { body });

export const fetchDevices = async (http: Http) => (await http.call(sessionsApi.list, {})).items;

export const revokeSession = (http: Http, id: string) =>
  http.call(sessionsApi.revoke, { params: { id } });

export const revokeOtherSessions = (http: Http) => http.call(sessionsApi.revokeOthers, {});

export const checkSso = (http: Http, email: string) => http.call(ssoApi.check, { body: { email } });

export const finishSso = (http: Http, body: SsoCodeExchange) => http.call(ssoApi.finish, { body });

export interface SsoRedirectParams {
  code?: string;
  error?: string;
}

/** Returns the one-time code of the server's redirect, or throws the refusal named by `error`. */
export function getSsoCode({ code, error = '' }: SsoRedirectParams): string {
  if (code) return code;
  throw new Refusal(isRefusalCode(error) ? error : 'sso_failed');
}
