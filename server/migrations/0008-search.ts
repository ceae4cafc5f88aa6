export default `
create function epoch_microseconds(value timestamptz) returns bigint
language sql stable parallel safe
as $$ select (date_part('epoch', value) * 1000000)::bigint $$;

-- The directory and the room search. A name's characters narrow a substring search.
create index on users (search_key, id);
create index on users using gin (string_to_array(search_key, null)) with (fastupdate = off);
create index on rooms (host_municipality_id, search_key, id) where visibility = 'open';
create index on rooms (search_key, id) where visibility = 'open';
create index on rooms using gin (string_to_array(search_key, null)) with (fastupdate = off)
  where visibility = 'open';

-- A block is 32 consecutive messages of a room: block_index = seq / 32, bit = seq % 32.
create table search_blocks (
  room_id uuid not null,
  block_index integer not null,
  oldest_time_us bigint not null,
  newest_time_us bigint not null,
  signature integer[] not null,
  primary key (room_id, block_index)
);
-- A signature fills one page. Without TOAST, reading an element needs no copy or decompression.
alter table search_blocks alter column signature set storage plain;

-- Written by the sending transaction, so it has no index and no foreign key. Truncation by
-- vacuum is off because its exclusive lock would block every send.
create table search_queue (
  room_id uuid not null,
  block_index integer not null,
  message_mask integer not null,
  oldest_time_us bigint not null,
  newest_time_us bigint not null
) with (vacuum_truncate = off);

create function enqueue_search_blocks() returns trigger language plpgsql as $$
begin
  insert into search_queue (room_id, block_index, message_mask, oldest_time_us, newest_time_us)
  select room_id, seq / 32, bit_or(1 << (seq % 32)),
    epoch_microseconds(min(created_at)), epoch_microseconds(max(created_at))
  from changed_messages group by 1, 2;
  return null;
end $$;

create trigger enqueue_inserted_messages after insert on messages
referencing new table as changed_messages
for each statement execute function enqueue_search_blocks();

create trigger enqueue_updated_messages after update on messages
referencing new table as changed_messages
for each statement execute function enqueue_search_blocks();
`;
