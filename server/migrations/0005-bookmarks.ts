export default `
create table bookmarks (
  id uuid primary key,
  user_id uuid not null references users,
  message_id uuid not null references messages,
  room_id uuid not null references rooms,
  -- Millisecond precision, so that the ISO 8601 value in a cursor is exact.
  created_at timestamptz(3) not null,
  unique (user_id, message_id)
);
create index on bookmarks (user_id, created_at, id);
`;
