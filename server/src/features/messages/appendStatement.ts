/** The one statement that checks a batch of messages, numbers them and stores them. */

import { sql } from 'kysely';
import type { Message, OutgoingMessage, RefusalCode } from '@kairan/contract';
import { isReadOnlyFor } from '../../access/boundary';

export type Submission = Pick<
  Message,
  'id' | 'roomId' | 'senderId' | 'clientId' | 'text' | 'quotedMessageId' | 'attachmentIds'
> &
  Pick<OutgoingMessage, 'circular' | 'mentions'>;

/** One for each submission, in order: it was refused, or stored before, or stored now. */
export type Outcome =
  | { refusal: RefusalCode; storedId: null }
  | { refusal: null; storedId: string }
  | { refusal: null; storedId: null; seq: number; rev: number; createdAt: string };

// With `sender_id =`, the planner may choose the sender's index and read all of their messages.
const STORED_ID = sql`(
  select id from messages
  where client_id = given."clientId" and sender_id is not distinct from given."senderId"
)`;

// Without `coalesce`, the planner expects one accepted row and chooses quadratic joins.
const IS_ACCEPTED = sql`coalesce(stored_id is null and not read_only and quote_fits, false)`;

/**
 * `$1` is the submissions as JSON. A known client id is looked up rather than left to
 * `on conflict`, which would use up a `seq`. Rooms are locked in id order, so that two servers
 * cannot deadlock.
 */
export const APPEND_MESSAGES = sql`
  with judged as materialized (
    select given.*, ${STORED_ID} as stored_id,
      (select ${isReadOnlyFor(sql`users.municipality_id`)} from memberships, rooms, users
        where memberships.room_id = given."roomId" and memberships.user_id = given."senderId"
          and rooms.id = given."roomId" and users.id = given."senderId" and users.status = 'active')
        as read_only,
      given."quotedMessageId" is null or given."roomId" is not distinct from
        (select room_id from messages where id = given."quotedMessageId")
        as quote_fits
    from rows from (json_to_recordset($1) as (
      id uuid, "roomId" uuid, "senderId" uuid, "clientId" uuid, text text,
      "quotedMessageId" uuid, "attachmentIds" uuid[]
    )) with ordinality as given
  ), accepted as (
    select *, row_number() over (partition by "roomId" order by ordinality desc) - 1 as followers
    from judged where ${IS_ACCEPTED}
  ), locked as (
    select id from rooms where id = any(array(select "roomId" from accepted))
    order by id for no key update
  ), advanced as (
    update rooms
    set last_seq = last_seq + added, rev = rev + added, last_message_at = clock_timestamp()
    from (select "roomId", count(*) as added from accepted group by 1) as counted
    where rooms.id = counted."roomId" and rooms.id = any(array(select id from locked))
    returning rooms.id, last_seq, rev, last_message_at
  ), numbered as (
    select accepted.*, last_seq - followers as seq, rev - followers as rev, last_message_at
    from accepted join advanced on advanced.id = accepted."roomId"
  ), stored as (
    insert into messages (
      id, room_id, seq, rev, sender_id, client_id, text, quoted_message_id, attachment_ids, created_at
    )
    select id, "roomId", seq, rev, "senderId", "clientId", text, "quotedMessageId", "attachmentIds",
      last_message_at
    from numbered order by ordinality
  )
  select ordinality, null as refusal, null as "storedId", seq, rev, last_message_at as "createdAt"
  from numbered
  union all
  select ordinality,
    case
      when read_only is null then 'room_not_found'
      when stored_id is not null then null
      when read_only then 'room_read_only'
      else 'quote_not_found'
    end,
    case when read_only is not null then stored_id end, null, null, null
  from judged where not ${IS_ACCEPTED}
  order by 1
`;
