/** The administration endpoints, called as `admin`. */

import { adminApi, auditApi } from '@kairan/contract';

export const inviteUser = (admin, email: string) =>
  admin.call(adminApi.invite, { body: { email } });

export const getUser = (admin, { id }) => admin.call(adminApi.getUser, { params: { id } });

export const updateUser = (admin, { id }, body) =>
  admin.call(adminApi.updateUser, { params: { id }, body });

export const suspendUser = (admin, user) => updateUser(admin, user, { status: 'suspended' });

export const removeUser = (admin, { id }) => admin.call(adminApi.removeUser, { params: { id } });

export const updatePolicies = (admin, body) => admin.call(adminApi.updatePolicies, { body });

export async function listAuditEntries(admin, category?: string) {
  return (await admin.call(auditApi.listEntries, { query: { category } })).items;
}
