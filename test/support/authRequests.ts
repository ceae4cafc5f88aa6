/** The password endpoints, called without a session. */

import { authApi } from '@kairan/contract';
import { PASSWORD, type Site } from './site';

export const NEW_PASSWORD = 'typhoon season shelter';

export const logIn = (site: Site, email: string, password = PASSWORD) =>
  site.guest.call(authApi.login, { body: { email, password } });

export const setPassword = (site: Site, code: string, password = NEW_PASSWORD) =>
  site.guest.call(authApi.setPassword, { body: { code, password } });
