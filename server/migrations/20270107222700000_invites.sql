-- The key allows each family one invite. Redeeming it deletes the row.
CREATE TABLE invites (
  family_id uuid PRIMARY KEY REFERENCES spaces ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
