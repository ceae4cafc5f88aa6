import { sql } from 'kysely';
import type { UserAttributes } from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { recordAuditEntries } from '../audit/actions';
import { diffValues } from '../audit/changes';
import { enqueueMentionRename } from '../mentions/renameJob';
import { nameColumns } from '../people/names';
import type { Actor } from './transaction';

export interface AttributeUpdate {
  userId: string;
  previous: UserAttributes;
  next: UserAttributes;
}

/** Returns the attributes of `current`, overridden by the values that `patch` defines. */
export function mergeAttributes(
  current: UserAttributes,
  patch: Partial<UserAttributes> = {},
): UserAttributes {
  return {
    displayName: patch.displayName ?? current.displayName,
    department: patch.department ?? current.department,
    role: patch.role ?? current.role,
  };
}

/** Writes and audits each update whose `next` differs from its `previous`. */
export async function updateAttributes(
  { jobs }: Base,
  trx: Db,
  actor: Actor,
  updates: AttributeUpdate[],
): Promise<void> {
  const changes = updates
    .map(({ userId, previous, next }) => ({ userId, next, details: diffValues(previous, next) }))
    .filter(({ details }) => details !== undefined);
  if (changes.length === 0) return;

  const rows = changes.map(({ userId, next }) => ({
    id: userId,
    role: next.role,
    ...nameColumns(next.displayName, next.department),
  }));
  await sql`
    update users
    set role = next.role, display_name = next."displayName", department = next.department,
      search_key = next."searchKey"
    from json_to_recordset(${JSON.stringify(rows)})
      as next (id uuid, role text, "displayName" text, department text, "searchKey" text)
    where users.id = next.id
  `.execute(trx);
  const renamedUserIds = updates
    .filter(({ previous, next }) => next.displayName !== previous.displayName)
    .map(({ userId }) => userId);
  await enqueueMentionRename(jobs, trx, renamedUserIds);
  await recordAuditEntries(
    trx,
    changes.map(({ userId, details }) => ({
      ...actor,
      action: 'user_updated',
      targetUserId: userId,
      details,
    })),
  );
}
