import { sql } from 'kysely';
import { SIGN_IN_AUDIT_ACTIONS, type AuditAction, type AuditDetails } from '@kairan/contract';
import type { Db } from '../../db/database';

export interface NewAuditEntry {
  municipalityId: string;
  /** Null for the operator's commands and for a failed sign-in. */
  actorId: string | null;
  action: AuditAction;
  targetUserId?: string;
  /**
   * Each key needs a label in `labels.ts`. Never store an email address here: entries refer to
   * users by id, so that removing a user also erases the address from the log.
   */
  details?: AuditDetails;
}

/** Inserts `entries` in order. `trx` must be the transaction that makes the audited change. */
export async function recordAuditEntries(trx: Db, entries: NewAuditEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into audit_entries (municipality_id, actor_id, action, is_sign_in, target_user_id, details)
    select "municipalityId", "actorId", action, action = any(${SIGN_IN_AUDIT_ACTIONS}::text[]),
      "targetUserId", coalesce(details, '{}')
    from json_to_recordset(${JSON.stringify(entries)})
      as ("municipalityId" uuid, "actorId" uuid, action text, "targetUserId" uuid, details jsonb)
  `.execute(trx);
}

export function recordAuditEntry(trx: Db, entry: NewAuditEntry): Promise<void> {
  return recordAuditEntries(trx, [entry]);
}

/** Deletes the recorded names and departments of `userId`. The entries themselves remain. */
export async function eraseAuditedNames(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('auditEntries')
    .set({ details: sql`details - 'displayName' - 'department'` })
    .where('targetUserId', '=', userId)
    .where('action', '=', 'user_updated')
    .execute();
}
