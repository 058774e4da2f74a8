-- When the server learned that a memory was deleted. Its own `deletedAt` is by a phone's clock.
ALTER TABLE records ADD COLUMN deleted_at timestamptz;
CREATE INDEX ON records (deleted_at) WHERE deleted_at IS NOT NULL;

-- From then on, the file goes if no record lists it.
ALTER TABLE files ADD COLUMN expires_at timestamptz;
CREATE INDEX ON files (expires_at) WHERE expires_at IS NOT NULL;

CREATE FUNCTION follow_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF new.data ->> 'deletedAt' IS NULL THEN
    new.deleted_at := NULL;
  ELSIF new.data ->> 'deletedAt' IS DISTINCT FROM old.data ->> 'deletedAt' THEN
    new.deleted_at := now();
  END IF;

  -- The files of a memory that is deleted for good have had their wait already.
  IF old.deleted_at IS NOT NULL AND new.data IS NULL AND NOT new.withdrawn THEN
    UPDATE files SET expires_at = now() WHERE id IN (
      SELECT file_id FROM record_files WHERE space_id = old.space_id AND record_id = old.id
    );
  END IF;
  RETURN new;
END $$;

CREATE TRIGGER follow_deletion BEFORE INSERT OR UPDATE OF data ON records
  FOR EACH ROW WHEN (new.kind = 'memory') EXECUTE FUNCTION follow_deletion();
