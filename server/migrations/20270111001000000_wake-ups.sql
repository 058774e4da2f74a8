-- Each change that an open phone waits for names its users on this channel, once it has committed.
-- It has its owner's rights, since a user can't read who else is a member.
CREATE FUNCTION wake_members(space uuid) RETURNS void LANGUAGE plpgsql
SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
  PERFORM pg_notify('wake_ups', user_id::text) FROM members WHERE space_id = space;
END $$;

CREATE FUNCTION wake_phones() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed record := coalesce(new, old);
BEGIN
  CASE tg_table_name
  WHEN 'spaces' THEN
    PERFORM wake_members(changed.id);
  WHEN 'members' THEN
    PERFORM wake_members(changed.space_id), pg_notify('wake_ups', changed.user_id::text);
  WHEN 'users' THEN
    PERFORM wake_members(space_id) FROM members WHERE user_id = changed.id;
  WHEN 'sessions' THEN
    PERFORM pg_notify('wake_ups', changed.user_id::text);
  WHEN 'files' THEN
    PERFORM wake_members(space_id) FROM record_files WHERE file_id = changed.id;
  WHEN 'push_outbox' THEN
    PERFORM pg_notify('wake_ups', user_id::text) FROM sessions WHERE token_hash = changed.token_hash;
  END CASE;
  RETURN NULL;
END $$;

CREATE TRIGGER wake_phones AFTER UPDATE OF revision ON spaces FOR EACH ROW EXECUTE FUNCTION wake_phones();
CREATE TRIGGER wake_phones AFTER INSERT OR DELETE ON members FOR EACH ROW EXECUTE FUNCTION wake_phones();
CREATE TRIGGER wake_phones AFTER UPDATE ON users FOR EACH ROW EXECUTE FUNCTION wake_phones();
CREATE TRIGGER wake_phones AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION wake_phones();
CREATE TRIGGER wake_phones AFTER UPDATE OF stored_at ON files FOR EACH ROW EXECUTE FUNCTION wake_phones();
CREATE TRIGGER wake_phones AFTER INSERT ON push_outbox FOR EACH ROW EXECUTE FUNCTION wake_phones();

CREATE INDEX files_awaited ON files (owner_id) WHERE stored_at IS NULL;
