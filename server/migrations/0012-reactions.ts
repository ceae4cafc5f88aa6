export default `
-- Separate from messages, whose update trigger would re-index the text for search.
create table reaction_totals (
  message_id uuid primary key references messages,
  version integer not null,
  counts jsonb not null
) with (fillfactor = 70);

create table user_reactions (
  message_id uuid not null references reaction_totals on delete cascade,
  user_id uuid not null references users,
  version integer not null,
  emoji text[] not null,
  primary key (message_id, user_id)
);
`;
