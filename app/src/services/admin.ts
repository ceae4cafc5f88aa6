import {
  adminApi,
  auditApi,
  rosterApi,
  type AuditCategory,
  type Invitation,
  type Policies,
  type UserFilter,
  type UserUpdate,
} from '@kairan/contract';
import type { Http } from './http';

export const fetchSummary = (http: Http) => http.call(adminApi.getSummary, {});

export const fetchUsers = (http: Http, query: { q: string; filter: UserFilter; cursor?: string }) =>
  http.call(adminApi.listUsers, { query });

export const fetchUser = (http: Http, id: string) =>
  http.call(adminApi.getUser, { params: { id } });

export const inviteUser = (http: Http, body: Invitation) => http.call(adminApi.invite, { body });

export const resendInvitation = (http: Http, id: string) =>
  http.call(adminApi.resendInvitation, { params: { id } });

export const updateUser = (http: Http, id: string, body: UserUpdate) =>
  http.call(adminApi.updateUser, { params: { id }, body });

export const removeUser = (http: Http, id: string) =>
  http.call(adminApi.removeUser, { params: { id } });

export const signOutUser = (http: Http, id: string) =>
  http.call(adminApi.signOutUser, { params: { id } });

export const updatePolicies = (http: Http, body: Partial<Policies>) =>
  http.call(adminApi.updatePolicies, { body });

export const fetchMailProgress = (http: Http, importedAt: string) =>
  http.call(rosterApi.getMailProgress, { query: { importedAt } });

export const fetchAuditEntries = (
  http: Http,
  query: { category: AuditCategory; cursor?: string },
) => http.call(auditApi.listEntries, { query });
