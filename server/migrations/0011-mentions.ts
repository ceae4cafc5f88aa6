export default `
-- Null without mentions, so that a plain message enters neither index.
alter table messages add column mentions jsonb;
create index messages_with_mentions on messages (room_id, seq) where mentions is not null;
create index on messages using gin (mentions jsonb_path_ops) with (fastupdate = off)
  where mentions is not null;
`;
