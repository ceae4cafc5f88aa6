export default `
create table wiki_versions (
  room_id uuid not null references rooms,
  version integer not null check (version > 0),
  body text not null,
  change_type text not null check (change_type in ('edit', 'check', 'uncheck', 'restore')),
  checkbox_label text,
  restored_version integer,
  updated_by uuid not null references users,
  updated_at timestamptz not null default clock_timestamp(),
  primary key (room_id, version)
);
`;
