import { sql, type Expression, type SqlBool } from 'kysely';
import {
  PEOPLE_LIMITS,
  Refusal,
  searchWords,
  type List,
  type ManagedUser,
  type MunicipalitySummary,
  type Policies,
  type UserFilter,
} from '@kairan/contract';
import type { Db } from '../../db/database';
import { containsAll, secondsFromNow } from '../../db/expressions';
import { pageOf } from '../../db/paging';
import { getMunicipality, selectUsers } from '../people/queries';
import { INVITATION_TTL_SECONDS } from './invitationMail';

const INVITATION_STATUS = sql<ManagedUser['invitationStatus']>`case
  when users.status <> 'invited' then null
  when invitations.mail_status = 'sent'
    and invitations.updated_at < ${secondsFromNow(-INVITATION_TTL_SECONDS)} then 'expired'
  else invitations.mail_status
end`;

const USER_FILTERS: Record<UserFilter, Expression<SqlBool>> = {
  all: sql`true`,
  admins: sql`users.role = 'admin'`,
  invited: sql`users.status = 'invited'`,
  suspended: sql`users.status = 'suspended'`,
  mailFailed: sql`${INVITATION_STATUS} = 'failed'`,
};

const USER_SESSIONS = sql`sessions where sessions.user_id = users.id`;

function selectManagedUsers(db: Db, municipalityId: string) {
  return selectUsers(db)
    .leftJoin('invitations', 'invitations.userId', 'users.id')
    .select([
      INVITATION_STATUS.as('invitationStatus'),
      sql<number>`(select count(*) from ${USER_SESSIONS})`.as('deviceCount'),
      sql<string | null>`(select max(refreshed_at) from ${USER_SESSIONS})`.as('lastActiveAt'),
    ])
    .where('users.municipalityId', '=', municipalityId)
    .where('users.status', '!=', 'removed');
}

/** Throws `user_not_found` for a removed user and for a user of another municipality. */
export function getManagedUser(
  db: Db,
  municipalityId: string,
  userId: string,
  { lock = false } = {},
): Promise<ManagedUser> {
  return selectManagedUsers(db, municipalityId)
    .where('users.id', '=', userId)
    .$if(lock, (query) => query.forUpdate('users'))
    .executeTakeFirstOrThrow(() => new Refusal('user_not_found'));
}

/** `cursor` is the id of the last user of the previous page. */
export async function listManagedUsers(
  db: Db,
  municipalityId: string,
  { q, filter, cursor }: { q: string; filter: UserFilter; cursor?: string },
): Promise<List<ManagedUser>> {
  const sortKey = sql`users.search_key, users.id`;
  const isAfterCursor = sql<boolean>`(${sortKey}) > (
    select ${sortKey} from users where id = ${cursor} and municipality_id = ${municipalityId}
  )`;
  const rows = await selectManagedUsers(db, municipalityId)
    .where(USER_FILTERS[filter])
    .where(({ and, or }) =>
      and(
        searchWords(q).map((word) =>
          or([containsAll('users.searchKey', [word]), containsAll('users.email', [word])]),
        ),
      ),
    )
    .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
    .orderBy(sortKey)
    .limit(PEOPLE_LIMITS.page + 1)
    .execute();
  return pageOf(rows, PEOPLE_LIMITS.page, ({ id }) => id);
}

export function getSummary(db: Db, municipalityId: string): Promise<MunicipalitySummary> {
  const countInvitations = (status: ManagedUser['invitationStatus']) => sql<number>`(
    select count(*) from invitations join users on users.id = invitations.user_id
    where users.municipality_id = ${municipalityId} and users.status = 'invited'
      and ${INVITATION_STATUS} = ${status}
  )`;
  return db
    .selectNoFrom([
      sql<number>`(
        select count(*) from users where municipality_id = ${municipalityId} and status <> 'removed'
      )`.as('userCount'),
      countInvitations('queued').as('queuedInvitationCount'),
      countInvitations('failed').as('failedInvitationCount'),
      sql<number>`(
        select count(*) from rooms
        where cardinality(municipality_ids) > 1 and municipality_ids @> array[${municipalityId}::uuid]
      )`.as('externalRoomCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getPolicies(db: Db, municipalityId: string): Promise<Policies> {
  const municipality = await getMunicipality(db, municipalityId);
  const { allowCrossContact, allowedFileTypes, maxFileSizeMB } = municipality;
  return { allowCrossContact, allowedFileTypes, maxFileSizeMB };
}
