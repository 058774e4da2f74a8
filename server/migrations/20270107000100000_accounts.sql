CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- A personal space has its user's id. A shared space is a family.
CREATE TABLE spaces (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('personal', 'shared')),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL DEFAULT 0,
  UNIQUE (id, type),
  UNIQUE (owner_id, type)
);

-- The key allows each user one personal space and one family.
CREATE TABLE members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  space_id uuid NOT NULL,
  space_type text NOT NULL,
  PRIMARY KEY (user_id, space_type),
  FOREIGN KEY (space_id, space_type) REFERENCES spaces (id, type) ON DELETE CASCADE
);
CREATE INDEX ON members (space_id);

-- A pooled connection reads a setting that was once set, and no longer is, as ''.
CREATE FUNCTION acting_user() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('plumlet.user_id', true), '')::uuid;

ALTER TABLE members ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_memberships ON members USING (user_id = acting_user());
GRANT SELECT ON members TO pg_database_owner;

ALTER TABLE spaces ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_spaces ON spaces
  USING (id IN (SELECT space_id FROM members WHERE user_id = acting_user()));
GRANT SELECT, UPDATE (revision) ON spaces TO pg_database_owner;
