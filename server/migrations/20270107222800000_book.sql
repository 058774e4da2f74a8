CREATE TABLE book_builds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: a paid order keeps its files when the family goes.
  family_id uuid NOT NULL,
  fingerprint text NOT NULL,
  title text NOT NULL,
  volume integer NOT NULL,
  page_count integer NOT NULL,
  -- The frozen pages, kept only until the build ends.
  layout json,
  status text NOT NULL DEFAULT 'building' CHECK (status IN ('building', 'ready', 'failed')),
  progress real NOT NULL DEFAULT 0,
  attempts integer NOT NULL DEFAULT 0,
  lease_id uuid,
  leased_until timestamptz NOT NULL DEFAULT '-infinity',
  wanted_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON book_builds (user_id);
CREATE INDEX ON book_builds (wanted_at) WHERE status = 'building';

CREATE TABLE book_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once the frozen files are deleted.
  build_id uuid REFERENCES book_builds ON DELETE SET NULL,
  title text NOT NULL,
  volume integer NOT NULL,
  page_count integer NOT NULL,
  status text NOT NULL DEFAULT 'unpaid',
  status_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON book_orders (user_id);
CREATE INDEX ON book_orders (build_id);
CREATE UNIQUE INDEX ON book_orders (build_id) WHERE status = 'unpaid';

CREATE TABLE listening_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  family_id uuid NOT NULL,
  memory_id text NOT NULL,
  recording_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  is_on boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A link goes when its maker's membership of the family does.
  space_type text NOT NULL DEFAULT 'shared' CHECK (space_type = 'shared'),
  FOREIGN KEY (user_id, space_type) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON listening_links (user_id);
CREATE INDEX ON listening_links (family_id);
CREATE INDEX ON listening_links (recording_id);

-- Both parents see the family's links, so that each can switch off one to their own voice.
ALTER TABLE listening_links ENABLE ROW LEVEL SECURITY;
CREATE POLICY in_own_family ON listening_links
  USING (family_id IN (SELECT space_id FROM members WHERE user_id = acting_user()));
GRANT SELECT, INSERT, UPDATE (is_on) ON listening_links TO pg_database_owner;
