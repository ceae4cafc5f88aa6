import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { department, displayName, email, user, userRole } from './people';

export const invitation = z.object({
  email,
  displayName: displayName.optional(),
  department: department.optional(),
  role: userRole.optional(),
});
export type Invitation = z.infer<typeof invitation>;

export const adminApi = {
  invite: endpoint({
    method: 'POST',
    path: '/admin/users',
    summary: 'Invite a colleague by email',
    access: 'admin',
    body: invitation,
    answer: user,
  }),
};
