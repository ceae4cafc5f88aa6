import type { AuditCategory, AuditEntry, Language, List } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { pageOf } from '../../db/paging';
import { EMAIL, selectPeople } from '../people/queries';
import { formatDetails, translateAction } from './labels';

export interface AuditQuery {
  municipalityId: string;
  category: AuditCategory;
  language: Language;
  pageSize: number;
  /** The id of the last entry of the previous page. */
  cursor?: string;
}

export async function listAuditEntries(
  db: Db,
  { municipalityId, category, language, pageSize, cursor }: AuditQuery,
): Promise<List<AuditEntry>> {
  const rows = await db
    .selectFrom('auditEntries')
    .select(['id', 'action', 'actorId', 'targetUserId', 'details', 'createdAt'])
    .where('municipalityId', '=', municipalityId)
    .$if(category !== 'all', (query) => query.where('isSignIn', '=', category === 'signIns'))
    .$if(cursor !== undefined, (query) => query.where('id', '<', Number(cursor)))
    .orderBy('id', 'desc')
    .limit(pageSize + 1)
    .execute();

  const userIds = new Set(rows.flatMap((row) => [row.actorId, row.targetUserId]));
  const users = await selectPeople(db)
    .select(EMAIL)
    .where('users.id', '=', anyOf([...userIds].filter((id) => id !== null)))
    .execute();
  const usersById = new Map(users.map((user) => [user.id, user]));
  const findUser = (id: string | null) => (id === null ? null : (usersById.get(id) ?? null));

  const entries = rows.map(({ actorId, targetUserId, ...row }) => ({
    ...row,
    actor: findUser(actorId),
    target: findUser(targetUserId),
    actionText: translateAction(language, row.action),
    detailLines: formatDetails(language, row.details),
  }));
  return pageOf(entries, pageSize, ({ id }) => String(id));
}
