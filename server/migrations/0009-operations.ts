export default `
-- Payloads of Socket.IO's PostgreSQL adapter that exceed the NOTIFY limit, kept for up to a minute.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);

-- NOTIFY is sent by the commit, so it reaches every server even if the writing process then dies.
create function notify_access_revoked() returns trigger language plpgsql as $$
begin
  perform pg_notify('access_revoked', to_jsonb(old) ->> tg_argv[0]);
  return null;
end $$;

create trigger access_revoked after delete on sessions
  for each row execute function notify_access_revoked('user_id');
create trigger access_revoked after delete on memberships
  for each row execute function notify_access_revoked('user_id');
create trigger access_revoked after update of status on users
  for each row when (old.status = 'active' and new.status <> 'active')
  execute function notify_access_revoked('id');
`;
