-- A voice note or a clip is switched off as a whole: in every book, whoever made it or makes it later.
CREATE TABLE silenced_files (
  family_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  -- No foreign key: after a restore, this may be back before its file is.
  file_id uuid NOT NULL,
  PRIMARY KEY (family_id, file_id)
);

ALTER TABLE silenced_files ENABLE ROW LEVEL SECURITY;
CREATE POLICY in_own_family ON silenced_files
  USING (family_id IN (SELECT space_id FROM members WHERE user_id = acting_user()));
GRANT SELECT ON silenced_files TO pg_database_owner;

-- Where a note's codes disagree, off wins, so nothing plays that a parent once silenced.
INSERT INTO silenced_files
SELECT DISTINCT family_id, recording_id FROM listening_links JOIN spaces ON spaces.id = family_id
WHERE NOT is_on;

ALTER TABLE listening_links DROP COLUMN is_on;
ALTER TABLE listening_links RENAME recording_id TO file_id;
