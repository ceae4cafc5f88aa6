export default `
create table municipalities (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  allow_cross_contact boolean not null default false,
  allowed_file_types text[] not null default '{image,pdf,office,text,archive,video}',
  max_file_size_mb integer not null default 50,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  municipality_id uuid not null references municipalities,
  email text unique,
  display_name text not null,
  department text not null default '',
  search_key text not null,
  icon_url text,
  role text not null default 'member' check (role in ('member', 'admin')),
  status text not null default 'invited'
    check (status in ('invited', 'active', 'suspended', 'removed')),
  password_hash text,
  failed_sign_ins integer not null default 0,
  next_sign_in_at timestamptz,
  storage_used_bytes bigint not null default 0 check (storage_used_bytes >= 0),
  created_at timestamptz not null default now(),
  check ((email is null) = (status = 'removed'))
);
create index on users (municipality_id, search_key, id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  generation integer not null default 0,
  generation_used_at timestamptz,
  user_agent text not null,
  created_at timestamptz not null default now(),
  refreshed_at timestamptz not null default now()
);
create index on sessions (user_id);

create table mailed_codes (
  code_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on mailed_codes (user_id);

create table password_reset_requests (
  user_id uuid not null references users,
  requested_at timestamptz not null default now()
);
create index on password_reset_requests (user_id);

create table sso_providers (
  municipality_id uuid primary key references municipalities,
  issuer text not null,
  client_id text not null,
  encrypted_client_secret text not null,
  trusted_email_claim text
);

create table sso_identities (
  user_id uuid primary key references users,
  municipality_id uuid not null references sso_providers on delete cascade,
  subject text not null,
  unique (municipality_id, subject)
);

create table sso_codes (
  code_hash text primary key,
  user_id uuid not null references sso_identities on delete cascade,
  challenge text not null,
  expires_at timestamptz not null
);
`;
