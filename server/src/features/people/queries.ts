import { sql } from 'kysely';
import { PEOPLE_LIMITS, type Me, type Municipality, type Person } from '@kairan/contract';
import { isContactable, isKnownTo } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { listOwnMunicipalityFirst, matchesSearchKey } from './nameSearch';

export function selectPeople(db: Db) {
  return db
    .selectFrom('users')
    .innerJoin('municipalities', 'municipalities.id', 'users.municipalityId')
    .select([
      'users.id',
      'users.displayName',
      'users.department',
      'users.municipalityId',
      'municipalities.name as municipalityName',
      'users.iconUrl',
      'users.status',
    ]);
}

export const EMAIL = sql<string>`coalesce(users.email, '')`.as('email');

export function selectUsers(db: Db) {
  return selectPeople(db).select([
    EMAIL,
    'users.role',
    'users.storageUsedBytes',
    'users.createdAt',
  ]);
}

export async function getMunicipality(db: Db, id: string): Promise<Municipality> {
  const { maxFileSizeMb, ...rest } = await db
    .selectFrom('municipalities')
    .select(['id', 'name', 'allowCrossContact', 'allowedFileTypes', 'maxFileSizeMb', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...rest, maxFileSizeMB: maxFileSizeMb };
}

export async function getMe(db: Db, userId: string): Promise<Me> {
  const user = await selectUsers(db).where('users.id', '=', userId).executeTakeFirstOrThrow();
  return { ...user, municipality: await getMunicipality(db, user.municipalityId) };
}

/** For ids taken from something that the caller has already been allowed to see. */
export function findPeople(db: Db, ids: (string | null | undefined)[]): Promise<Person[]> {
  const wanted = new Set(ids.filter((id) => typeof id === 'string'));
  return selectPeople(db)
    .where('users.id', '=', anyOf([...wanted]))
    .execute();
}

export function lookUpPeople(db: Db, caller: Caller, ids: string[]): Promise<Person[]> {
  return selectPeople(db).where('users.id', '=', anyOf(ids)).where(isKnownTo(caller)).execute();
}

/** The caller's own colleagues come first. A cursor is the id of the last person seen. */
export function searchDirectory(
  db: Db,
  caller: Caller,
  { q, cursor }: { q: string; cursor?: string },
) {
  const sortKey = sql`users.municipality_id <> ${caller.municipalityId}, users.search_key, users.id`;
  // A hidden user is not a valid cursor, because the page would reveal how their name sorts.
  const isAfterCursor = sql<boolean>`(${sortKey}) > (
    select ${sortKey} from users where id = ${cursor} and ${isContactable(caller)}
  )`;
  return listOwnMunicipalityFirst(db, caller, PEOPLE_LIMITS.page, (municipalityIds, rowLimit) =>
    selectPeople(db)
      .select(EMAIL)
      .where('users.status', '=', 'active')
      .where('users.municipalityId', 'in', municipalityIds)
      .where(matchesSearchKey('users.searchKey', q))
      .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
      .orderBy('users.searchKey')
      .orderBy('users.id')
      .limit(rowLimit)
      .execute(),
  );
}
