import { sql } from 'kysely';

/** For a query over `memberships`. The app's `applyMentionChange` follows the same rule. */
export const UNREAD_MENTION_SEQ = sql<number | null>`(
  select max(seq) from messages
  where room_id = memberships.room_id and mentions is not null
    and seq > greatest(memberships.last_read_message_seq, memberships.joined_at_seq)
    and sender_id <> memberships.user_id
    and exists (
      select from jsonb_to_recordset(mentions) as mention ("userId" uuid)
      where mention."userId" is null or mention."userId" = memberships.user_id
    )
)`;
