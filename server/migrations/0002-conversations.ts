export default `
create table rooms (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('group', 'direct')),
  name text,
  description text not null default '',
  search_key text not null default '',
  visibility text not null default 'closed' check (visibility in ('open', 'closed')),
  owner_id uuid not null references users,
  direct_pair uuid[] unique,
  host_municipality_id uuid not null references municipalities,
  municipality_ids uuid[] not null,
  member_count integer not null default 0,
  details_rev integer not null default 0,
  last_seq integer not null default 0,
  rev integer not null default 0,
  last_message_at timestamptz not null default now(),
  created_at timestamptz not null default now(),
  check ((kind = 'direct') = (direct_pair is not null)),
  check (kind = 'group' or (name is null and visibility = 'closed'))
) with (fillfactor = 50);

create table memberships (
  room_id uuid not null references rooms,
  user_id uuid not null references users,
  muted boolean not null default false,
  last_read_message_seq integer not null default 0,
  joined_at_seq integer not null default 0,
  join_order bigint generated always as identity,
  joined_at timestamptz not null default now(),
  primary key (room_id, user_id)
) with (fillfactor = 70);
create index on memberships (user_id, room_id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms,
  seq integer not null,
  rev integer not null,
  sender_id uuid not null references users,
  client_id uuid not null,
  text text not null,
  quoted_message_id uuid,
  attachment_ids uuid[] not null default '{}',
  edited_at timestamptz,
  deleted boolean not null default false,
  created_at timestamptz not null default now(),
  unique (room_id, seq),
  unique (client_id, sender_id)
);
create index on messages (room_id, rev);
create index on messages (sender_id, room_id, seq);
create index on messages (quoted_message_id) where quoted_message_id is not null;

create table read_advances (
  room_id uuid not null,
  user_id uuid not null,
  up_to_seq integer not null,
  read_at timestamptz not null default now(),
  primary key (room_id, user_id, up_to_seq)
);
`;
