-- One row.
CREATE TABLE installation (
  -- The id that this database's file store holds. Null until the server first starts.
  store_id text,
  -- Signs cursors.
  cursor_key uuid NOT NULL DEFAULT gen_random_uuid(),
  -- See restore/restoreCheck.ts.
  fingerprint text,
  -- In milliseconds since 1970, as cursors name it.
  checkpoint_at bigint NOT NULL DEFAULT 0
);
INSERT INTO installation DEFAULT VALUES;

-- The latest checkpoint at which a space was still at this revision.
CREATE TABLE checkpoints (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  revision bigint NOT NULL,
  taken_at bigint NOT NULL,
  PRIMARY KEY (space_id, revision)
);
CREATE INDEX ON members (membership_id);

-- Set while the restore step is due or under way.
ALTER TABLE epoch ADD COLUMN next_id uuid;

-- Goes up each time that the user's phones are to be told of lost files.
ALTER TABLE users ADD COLUMN lost_file_notices integer NOT NULL DEFAULT 0;
CREATE INDEX ON files (id) WHERE is_lost;
UPDATE files SET is_lost = true WHERE kind IS NOT NULL AND stored_at IS NULL;
