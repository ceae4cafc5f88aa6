import { authApi, operationsApi } from '@kairan/contract';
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
