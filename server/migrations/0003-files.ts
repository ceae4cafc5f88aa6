export default `
create table attachments (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  client_id uuid,
  room_id uuid not null references rooms,
  room_name_at_upload text,
  message_id uuid references messages,
  message_seq integer,
  file_name text not null,
  mime_type text not null,
  size_bytes bigint not null check (size_bytes >= 0),
  received_bytes bigint not null default 0,
  request_count integer not null default 1,
  storage_key uuid,
  width integer,
  height integer,
  status text not null check (status in ('uploading', 'ready', 'deleted')),
  needs_pruning boolean not null default false,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (owner_id, client_id)
);
create index on attachments (owner_id, size_bytes, id) where status <> 'deleted';
create index on attachments (room_id, message_seq, id) include (size_bytes)
  where status = 'ready' and message_id is not null;
create index on attachments (owner_id, updated_at) where status <> 'deleted' and message_id is null;
create index on attachments (updated_at) where needs_pruning;

create table user_icons (
  id uuid primary key,
  user_id uuid not null unique references users,
  small bytea not null,
  large bytea not null
);
`;
