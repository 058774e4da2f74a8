-- Only after a restore may a parent send a memory of the other's.
ALTER TABLE epoch ADD COLUMN is_restored boolean NOT NULL DEFAULT false;

-- The server has lost the file's bytes, so anyone who may see it may upload them again.
ALTER TABLE files ADD COLUMN is_lost boolean NOT NULL DEFAULT false;
CREATE POLICY lost_files ON files FOR UPDATE
  USING (is_lost AND EXISTS (SELECT FROM record_files WHERE file_id = files.id AND is_shared))
  WITH CHECK (EXISTS (SELECT FROM record_files WHERE file_id = files.id AND is_shared));

-- Until a phone has collected it, a moment that is withdrawn can be announced again.
ALTER TABLE special_moments ADD COLUMN is_collected boolean NOT NULL DEFAULT false;
