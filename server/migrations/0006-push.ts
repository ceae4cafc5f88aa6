export default `
create table device_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  language text not null,
  updated_at timestamptz not null default now()
);
create index on device_tokens (session_id);
`;
