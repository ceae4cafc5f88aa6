export default `
-- No foreign keys: users and municipalities are never deleted, and the key-share locks of
-- a foreign key would add both rows to the lock order of every audited transaction.
create table audit_entries (
  id bigint generated always as identity,
  municipality_id uuid not null,
  actor_id uuid,
  action text not null,
  is_sign_in boolean not null,
  target_user_id uuid,
  details jsonb not null default '{}',
  created_at timestamptz not null default clock_timestamp(),
  primary key (municipality_id, id)
);
create index on audit_entries (municipality_id, is_sign_in, id);
create index on audit_entries (target_user_id) where target_user_id is not null;

create index on users (municipality_id) where role = 'admin';
create index on rooms using gin (municipality_ids) where cardinality(municipality_ids) > 1;

create table invitations (
  user_id uuid primary key references users,
  id uuid not null default gen_random_uuid(),
  mail_status text not null default 'queued' check (mail_status in ('queued', 'sent', 'failed')),
  updated_at timestamptz not null default now()
);
`;
