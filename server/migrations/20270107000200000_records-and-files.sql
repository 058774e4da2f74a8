CREATE TABLE records (
  space_id uuid NOT NULL,
  space_type text NOT NULL,
  id text NOT NULL,
  kind text NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  editor_id uuid REFERENCES users ON DELETE SET NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  data jsonb,
  data_bytes integer NOT NULL GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED,
  edit_id uuid,
  withdrawn boolean NOT NULL DEFAULT false,
  recent_versions text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (space_id, id),
  FOREIGN KEY (space_id, space_type) REFERENCES spaces (id, type) ON DELETE CASCADE,
  CONSTRAINT body_data_is_personal
    CHECK (space_type = 'personal' OR kind NOT IN ('cycleDay', 'weightEntry'))
);
CREATE INDEX ON records (space_id, revision);
CREATE INDEX ON records (author_id);
CREATE INDEX ON records (editor_id);

-- A row is made when a record first lists the id, which reserves it until the bytes arrive.
CREATE TABLE files (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text CHECK (kind IN ('photo', 'audio')),
  bytes integer,
  stored_at timestamptz
);
CREATE INDEX ON files (owner_id);

CREATE TABLE record_files (
  space_id uuid NOT NULL,
  record_id text NOT NULL,
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  is_shared boolean NOT NULL,
  PRIMARY KEY (space_id, record_id, file_id),
  FOREIGN KEY (space_id, record_id) REFERENCES records ON DELETE CASCADE
);
CREATE INDEX ON record_files (file_id);

ALTER TABLE records ENABLE ROW LEVEL SECURITY;
CREATE POLICY in_own_spaces ON records
  USING (space_id IN (SELECT space_id FROM members WHERE user_id = acting_user()));

ALTER TABLE record_files ENABLE ROW LEVEL SECURITY;
CREATE POLICY in_own_spaces ON record_files
  USING (space_id IN (SELECT space_id FROM members WHERE user_id = acting_user()));

-- A file follows the records that list it, so turning a memory private hides its photos with it.
ALTER TABLE files ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_files ON files USING (owner_id = acting_user());
CREATE POLICY shared_files ON files FOR SELECT
  USING (EXISTS (SELECT FROM record_files WHERE file_id = files.id AND is_shared));

GRANT SELECT, INSERT, UPDATE, DELETE ON records, files, record_files TO pg_database_owner;
