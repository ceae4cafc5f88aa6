import type { Generated, GeneratedAlways } from 'kysely';
import type { AuditAction, AuditDetails } from '@kairan/contract';

export interface AuditTables {
  auditEntries: {
    id: GeneratedAlways<number>;
    municipalityId: string;
    actorId: string | null;
    action: AuditAction;
    /** Whether `action` is in `SIGN_IN_AUDIT_ACTIONS`. Indexed for the category filter. */
    isSignIn: boolean;
    targetUserId: string | null;
    details: AuditDetails;
    createdAt: Generated<string>;
  };
}
