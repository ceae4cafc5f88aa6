import { sql } from 'kysely';
import type { Caller } from '../../server/src/access/caller';
import type { Context } from '../../server/src/context';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { createRoom } from '../../server/src/features/rooms/actions';
import { insertHistory, insertMunicipality, insertStaff } from '../populate';
import { CONVERSATIONS, type Conversation } from './conversations';
import { seedSampleFiles } from './files';
import { seedSampleMention } from './mentions';
import { seedSampleReactions } from './reactions';
import { seedSafetyCheck } from './safetyCheck';
import { SAMPLE_PASSWORD, TOWNS, type Handle } from './towns';
import { seedWiki } from './wikis';

type Cast = Record<Handle, Caller>;

async function seedStaff({ db }: Context): Promise<Cast> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const cast = {} as Cast;
  for (const town of TOWNS) {
    const municipalityId = await insertMunicipality(db, town.name, town.allowCrossContact);
    for (const [index, [handle, displayName, department]] of town.staff.entries()) {
      const role = index === 0 ? 'admin' : 'member';
      const [id = ''] = await insertStaff(
        db,
        municipalityId,
        [{ email: `${handle}@${town.domain}`, displayName, department, role }],
        passwordHash,
      );
      cast[handle] = { id, municipalityId, role, sessionId: '' };
    }
  }
  return cast;
}

async function seedConversation(
  context: Context,
  cast: Cast,
  { room, members: [owner, partner, ...others], lines }: Conversation,
) {
  const { id } = await createRoom(
    context,
    cast[owner],
    room
      ? { kind: 'group', ...room, memberIds: [partner, ...others].map((handle) => cast[handle].id) }
      : { kind: 'direct', memberIds: [cast[partner].id] },
  );
  await seedWiki(context, cast[owner], { id, name: room?.name });
  await insertHistory(
    context.db,
    id,
    lines.map(([minutesAgo, sender, text]) => ({
      senderId: cast[sender].id,
      text,
      createdAt: new Date(Date.now() - minutesAgo * 60_000),
    })),
  );
}

/** Moves each user's read markers to the messages that they sent, reacted to or answered. */
async function seedReadMarkers({ db }: Context) {
  await sql`
    with advances as (
      insert into read_advances
      select room_id, user_id, seq, created_at from messages join (
        select id as message_id, sender_id as user_id from messages
        union select message_id, user_id from user_reactions
        union select message_id, user_id from circular_recipients where confirmed_at is not null
      ) as readers on readers.message_id = messages.id
      returning *
    )
    update memberships set last_read_message_seq = (
      select coalesce(max(up_to_seq), 0) from advances
      where room_id = memberships.room_id and user_id = memberships.user_id
    )
  `.execute(db);
}

export async function seedOnce(context: Context): Promise<void> {
  if (await context.db.selectFrom('municipalities').select('id').executeTakeFirst()) return;
  const cast = await seedStaff(context);
  for (const conversation of CONVERSATIONS) await seedConversation(context, cast, conversation);
  await seedSampleFiles(context, cast);
  await seedSampleReactions(context.db, cast);
  await seedSampleMention(context.db, cast);
  await seedSafetyCheck(context.db, cast);
  await seedReadMarkers(context);
}

export function describeSampleLogins(): string {
  const logins = TOWNS.flatMap(({ name, domain, staff }) =>
    staff
      .slice(0, 2)
      .map(
        ([handle], index) =>
          `  ${`${handle}@${domain}`.padEnd(28)}${index ? 'member' : 'administrator'}, ${name}`,
      ),
  );
  return [`Sample logins, all with the password ${SAMPLE_PASSWORD}`, '', ...logins].join('\n');
}
