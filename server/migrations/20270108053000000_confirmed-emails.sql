-- Accounts that exist already count as confirmed.
ALTER TABLE users ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT true;
ALTER TABLE users ALTER COLUMN is_email_confirmed SET DEFAULT false;

-- It replaces the account's address once its code is entered.
ALTER TABLE users ADD COLUMN new_email text;

-- A mailbox's owner can have an account beside one that took their address by mistake.
ALTER TABLE users DROP CONSTRAINT users_email_key, ADD UNIQUE (email, is_email_confirmed);

-- After a restore, an account whose address changed since the backup has only a digest of it.
ALTER TABLE users ALTER COLUMN email DROP NOT NULL, ADD COLUMN lost_email_digest text;
CREATE INDEX ON users (id) WHERE lost_email_digest IS NOT NULL;

-- The phones that have been signed in to an account.
CREATE TABLE known_phones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key_hash text NOT NULL,
  PRIMARY KEY (user_id, key_hash)
);

-- The asker is a user, or a phone that has no account yet. The hash is null until the code is mailed.
CREATE TABLE email_codes (
  id uuid PRIMARY KEY,
  asker_id uuid NOT NULL UNIQUE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  code_hash text,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (user_id);
