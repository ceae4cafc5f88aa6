import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { id, line, listOf, searchText, time } from './common/fields';
import { FILE_GROUPS } from './files';

export const PEOPLE_LIMITS = { nameLength: 50, departmentLength: 100, page: 50, lookUp: 100 };

export const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { error: 'invalid_email', abort: true })
  .regex(z.regexes.html5Email, 'invalid_email');

export const displayName = line(PEOPLE_LIMITS.nameLength).min(1, 'name_required');
export const department = line(PEOPLE_LIMITS.departmentLength);
export const userRole = z.enum(['member', 'admin']);
export const userStatus = z.enum(['invited', 'active', 'suspended', 'removed']);

export const municipality = z.object({
  id,
  name: z.string(),
  allowCrossContact: z.boolean(),
  allowedFileTypes: z.array(z.enum(FILE_GROUPS)),
  maxFileSizeMB: z.int(),
  createdAt: time,
});
export type Municipality = z.infer<typeof municipality>;

/** What colleagues see of a user. A removed user has an empty name. */
export const person = z.object({
  id,
  displayName: z.string(),
  department: z.string(),
  municipalityId: id,
  municipalityName: z.string(),
  iconUrl: z.string().nullable(),
  status: userStatus,
});
export type Person = z.infer<typeof person>;

export const user = person.extend({
  email: z.string(),
  role: userRole,
  storageUsedBytes: z.int(),
  createdAt: time,
});
export type User = z.infer<typeof user>;

export const me = user.extend({ municipality });
export type Me = z.infer<typeof me>;

export const profile = z.object({ displayName, department });

export const peopleApi = {
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user, with their municipality and its policies',
    access: 'user',
    answer: me,
  }),
  changeProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s own name or department',
    access: 'user',
    body: profile.partial(),
    answer: me,
  }),
  directory: endpoint({
    method: 'GET',
    path: '/directory',
    summary: 'Active staff whom the caller may contact, by name or department',
    access: 'user',
    query: z.object({ q: searchText.default(''), cursor: id.optional() }),
    answer: listOf(person.extend({ email: z.string() })),
  }),
  lookUp: endpoint({
    method: 'GET',
    path: '/people',
    summary: 'People by comma-separated ids. Those whom the caller may not see are left out.',
    access: 'user',
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(PEOPLE_LIMITS.lookUp)),
    }),
    answer: listOf(person),
  }),
};
