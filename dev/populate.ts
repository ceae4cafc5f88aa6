/** Puts staff and history straight into a database, for sample data, tests and benchmarks. */

import { sql } from 'kysely';
import type { Db } from '../server/src/db/database';
import { nameColumns } from '../server/src/features/people/names';

export async function insertMunicipality(
  db: Db,
  name: string,
  allowCrossContact = false,
): Promise<string> {
  const { id } = await db
    .insertInto('municipalities')
    .values({ name, allowCrossContact })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

interface Staff {
  email: string;
  displayName: string;
  department?: string;
  role?: 'member' | 'admin';
}

/** Active users, whose ids come back in the order given. */
export async function insertStaff(
  db: Db,
  municipalityId: string,
  staff: Staff[],
  passwordHash: string,
): Promise<string[]> {
  const ids: string[] = [];
  // A statement takes at most 65,535 parameters.
  for (let start = 0; start < staff.length; start += 5000) {
    const rows = staff
      .slice(start, start + 5000)
      .map(({ email, displayName, department = '', role = 'member' }) => ({
        municipalityId,
        email,
        role,
        passwordHash,
        status: 'active' as const,
        ...nameColumns(displayName, department),
      }));
    ids.push(
      ...(await db.insertInto('users').values(rows).returning('id').execute()).map(({ id }) => id),
    );
  }
  return ids;
}

interface PastMessage {
  senderId: string;
  text: string;
  createdAt?: Date;
}

/** Appends messages to a room without telling anyone. */
export async function insertHistory(
  db: Db,
  roomId: string,
  messages: PastMessage[],
): Promise<void> {
  const count = messages.length;
  await sql`
    with room as (
      update rooms set last_seq = last_seq + ${count}, rev = rev + ${count},
        last_message_at = ${messages.at(-1)?.createdAt ?? new Date()}
      where id = ${roomId} returning id, last_seq - ${count} as seq, rev - ${count} as rev
    )
    insert into messages (room_id, seq, rev, sender_id, client_id, text, created_at)
    select room.id, seq + ordinality, rev + ordinality, "senderId", gen_random_uuid(), text,
      coalesce("createdAt", now())
    from room, rows from (
      json_to_recordset(${JSON.stringify(messages)})
        as ("senderId" uuid, text text, "createdAt" timestamptz)
    ) with ordinality as past
    order by ordinality
  `.execute(db);
}
