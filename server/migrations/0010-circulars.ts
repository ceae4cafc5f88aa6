export default `
alter table messages add column circular jsonb;

create table circulars (
  message_id uuid primary key references messages,
  room_id uuid not null,
  rev integer not null default 0,
  recipient_count integer not null,
  confirmed_count integer not null default 0,
  choice_counts integer[] not null,
  reminded_at timestamptz,
  is_deadline_handled boolean not null default false
);

create table circular_recipients (
  message_id uuid not null references circulars on delete cascade,
  -- No foreign key: users are never deleted, and it would lock every recipient's row on sending.
  user_id uuid not null,
  choice integer,
  confirmed_at timestamptz,
  chosen_at timestamptz,
  session_id uuid,
  rev integer not null default 0,
  primary key (message_id, user_id)
);
create index on circular_recipients (user_id, message_id) where confirmed_at is null;
`;
