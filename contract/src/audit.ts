import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { listOf, time } from './common/fields';
import { timeZone } from './common/timeZone';
import { person } from './people';

export const AUDIT_PAGE_SIZE = 50;

export const SIGN_IN_AUDIT_ACTIONS = [
  'password_sign_in',
  'sso_sign_in',
  'sign_in_failed',
  'password_set',
  'password_changed',
  'device_signed_out',
] as const;

const auditAction = z.enum([
  ...SIGN_IN_AUDIT_ACTIONS,
  'municipality_created',
  'policies_changed',
  'sso_configured',
  'sso_removed',
  'sso_identity_unlinked',
  'user_invited',
  'invitation_resent',
  'user_updated',
  'user_suspended',
  'user_restored',
  'user_removed',
  'user_signed_out',
  'roster_imported',
  'audit_log_exported',
  'transcript_exported',
  'circular_deleted',
]);
export type AuditAction = z.infer<typeof auditAction>;

const auditValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]);
export type AuditValue = z.infer<typeof auditValue>;

const auditDetails = z.record(
  z.string(),
  z.union([auditValue, z.object({ from: auditValue, to: auditValue })]),
);
export type AuditDetails = z.infer<typeof auditDetails>;

const auditUser = person.extend({ email: z.string() });
export type AuditUser = z.infer<typeof auditUser>;

const auditEntry = z.object({
  id: z.int(),
  action: auditAction,
  actor: auditUser.nullable().describe('Null for the operator and for a failed sign-in'),
  target: auditUser.nullable(),
  details: auditDetails,
  actionText: z.string().describe('The action in the language of Accept-Language'),
  detailLines: z.array(z.string()).describe('The details in the language of Accept-Language'),
  createdAt: time,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export function isOperatorEntry({ actor, action }: AuditEntry): boolean {
  return actor === null && action !== 'sign_in_failed';
}

const auditCategory = z.enum(['all', 'signIns', 'changes']);
export type AuditCategory = z.infer<typeof auditCategory>;

const auditFilter = z.object({ category: auditCategory.default('all') });

export const auditApi = {
  listEntries: endpoint({
    method: 'GET',
    path: '/admin/audit',
    summary: 'The municipality’s audit log, newest first',
    access: 'admin',
    query: auditFilter.extend({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    answer: listOf(auditEntry),
  }),
  exportEntries: endpoint({
    method: 'GET',
    path: '/admin/audit.csv',
    summary: 'The municipality’s audit log as CSV, newest first',
    access: 'admin',
    query: auditFilter.extend({ timeZone }),
    responseType: 'text/csv',
  }),
};
