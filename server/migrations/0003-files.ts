export default `
create table attachments (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  room_id uuid not null references rooms,
  message_id uuid references messages,
  file_name text not null,
  mime_type text not null,
  size_bytes bigint not null,
  width integer,
  height integer,
  status text not null check (status in ('uploading', 'ready', 'failed', 'deleted')),
  created_at timestamptz not null default now()
);
`;
