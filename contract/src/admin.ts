import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, counter, id, listOf, searchText, time } from './common/fields';
import { department, displayName, email, municipality, user, userRole } from './people';

/** The bounds of `maxFileSizeMB`. A larger file would not fit in a user's storage quota. */
export const MAX_FILE_SIZE_RANGE_MB = { min: 1, max: 300 };

export const invitation = z.object({
  email,
  displayName: displayName.optional(),
  department: department.optional(),
  role: userRole.optional(),
});
export type Invitation = z.infer<typeof invitation>;

export const userAttributes = z.object({ displayName, department, role: userRole });
export type UserAttributes = z.infer<typeof userAttributes>;

const userUpdate = userAttributes.extend({ status: z.enum(['active', 'suspended']) }).partial();
export type UserUpdate = z.infer<typeof userUpdate>;

/** A user as the administrators of their municipality see them. */
const managedUser = user.extend({
  invitationStatus: z
    .enum(['queued', 'sent', 'failed', 'expired'])
    .nullable()
    .describe('Null unless status is invited'),
  deviceCount: counter,
  lastActiveAt: time.nullable().describe('The latest token refresh of a signed-in device'),
});
export type ManagedUser = z.infer<typeof managedUser>;

const userFilter = z.enum(['all', 'admins', 'invited', 'suspended', 'mailFailed']);
export type UserFilter = z.infer<typeof userFilter>;

const municipalitySummary = z.object({
  userCount: counter.describe('Invited, active and suspended users'),
  queuedInvitationCount: counter,
  failedInvitationCount: counter,
  externalRoomCount: counter.describe('Rooms and direct chats shared with other municipalities'),
});
export type MunicipalitySummary = z.infer<typeof municipalitySummary>;

export const policies = municipality
  .pick({ allowCrossContact: true, allowedFileTypes: true })
  .extend({
    maxFileSizeMB: z
      .int('invalid_max_file_size')
      .min(MAX_FILE_SIZE_RANGE_MB.min, 'invalid_max_file_size')
      .max(MAX_FILE_SIZE_RANGE_MB.max, 'invalid_max_file_size'),
  });
export type Policies = z.infer<typeof policies>;

export const adminApi = {
  getSummary: endpoint({
    method: 'GET',
    path: '/admin/summary',
    summary: 'Counts of the municipality’s users, undelivered invitations and external rooms',
    access: 'admin',
    answer: municipalitySummary,
  }),
  listUsers: endpoint({
    method: 'GET',
    path: '/admin/users',
    summary: 'The municipality’s users, by name, department or email address',
    access: 'admin',
    query: z.object({
      q: searchText.default(''),
      filter: userFilter.default('all'),
      cursor: id.optional(),
    }),
    answer: listOf(managedUser),
  }),
  getUser: endpoint({
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'One user of the municipality',
    access: 'admin',
    params: byId,
    answer: managedUser,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/admin/users',
    summary: 'Invite a colleague by email',
    access: 'admin',
    body: invitation,
    answer: managedUser,
  }),
  resendInvitation: endpoint({
    method: 'POST',
    path: '/admin/users/:id/invitation',
    summary: 'Mail a new invitation and invalidate the previous one',
    access: 'admin',
    params: byId,
    answer: managedUser,
  }),
  updateUser: endpoint({
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change a user’s name, department or role, or suspend or restore them',
    access: 'admin',
    params: byId,
    body: userUpdate,
    answer: managedUser,
  }),
  removeUser: endpoint({
    method: 'DELETE',
    path: '/admin/users/:id',
    summary: 'Remove a user and erase their name, email address and icon',
    access: 'admin',
    params: byId,
  }),
  signOutUser: endpoint({
    method: 'DELETE',
    path: '/admin/users/:id/sessions',
    summary: 'Sign a user out on all devices',
    access: 'admin',
    params: byId,
  }),
  getPolicies: endpoint({
    method: 'GET',
    path: '/admin/policies',
    summary: 'The municipality’s policies',
    access: 'admin',
    answer: policies,
  }),
  updatePolicies: endpoint({
    method: 'PATCH',
    path: '/admin/policies',
    summary: 'Change the municipality’s policies',
    access: 'admin',
    body: policies.partial(),
    answer: policies,
  }),
};
