/** The boundary between municipalities. Every query and write that could cross it asks here. */

import { sql, type Expression } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Db } from '../db/database';
import type { Caller } from './caller';

const OPEN_TO_CONTACT = sql`array(select id from municipalities where allow_cross_contact)`;

/** Municipalities may be together when they are all the same one, or all allow contact. */
function mayMeet(ids: Expression<string[]>) {
  return sql<boolean>`((${ids})[1] = all(${ids}) or (${ids}) <@ ${OPEN_TO_CONTACT})`;
}

function selectContactableMunicipalityIds(caller: Caller) {
  return sql<{ id: string }>`
    select other.id from municipalities other
    where ${mayMeet(sql`array[${caller.municipalityId}::uuid, other.id]`)}`;
}

export async function findOtherContactableMunicipalityIds(db: Db, caller: Caller) {
  const { rows } = await selectContactableMunicipalityIds(caller).execute(db);
  return rows.map(({ id }) => id).filter((id) => id !== caller.municipalityId);
}

/** For a query over `users`: those whom the caller may find and start talking to. */
export function isContactable(caller: Caller) {
  const municipalityIds = selectContactableMunicipalityIds(caller);
  return sql<boolean>`users.municipality_id = any(array(${municipalityIds}))`;
}

/** For a query over `users`: the contactable, and those who appear in one of the caller's rooms. */
export function isKnownTo(caller: Caller) {
  return sql<boolean>`(${isContactable(caller)} or exists (
    select from memberships mine where mine.user_id = ${caller.id} and (
      exists (select from memberships where room_id = mine.room_id and user_id = users.id)
      or exists (select from messages where room_id = mine.room_id and sender_id = users.id)
    )
  ))`;
}

/** For a query over `rooms`: those that the caller may find and join. */
export function isJoinable(caller: Caller) {
  return sql<boolean>`(rooms.visibility = 'open' and rooms.member_count > 0
    and ${mayMeet(sql`rooms.municipality_ids || ${caller.municipalityId}::uuid`)})`;
}

/**
 * For a query over `rooms`: whether a member from `municipalityId` may only read. The
 * `member_count` of a direct chat falls to 1 when one of its users is removed.
 */
export function isReadOnlyFor(municipalityId: string | Expression<string>) {
  return sql<boolean>`(not case rooms.kind
    when 'direct' then rooms.member_count = 2 and ${mayMeet(sql`rooms.municipality_ids`)}
    else cardinality(rooms.municipality_ids) = 1 or ${municipalityId}::uuid = any(${OPEN_TO_CONTACT})
  end)`;
}

export async function requireContact(db: Db, municipalityIds: string[]): Promise<void> {
  const { allowed } = await db
    .selectNoFrom(mayMeet(sql`${[...new Set(municipalityIds)]}::uuid[]`).as('allowed'))
    .executeTakeFirstOrThrow();
  if (!allowed) throw new Refusal('contact_not_allowed');
}
