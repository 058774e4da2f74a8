-- As the user's phone last gave it. It decides when their day begins.
ALTER TABLE users ADD COLUMN time_zone text NOT NULL DEFAULT 'UTC';

-- The memories that a user has been told about, or is waiting to be. The key makes that once each.
CREATE TABLE special_moments (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  memory_id text NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  noted_at timestamptz NOT NULL,
  -- Set when it is sent. The moments of one batch share a message.
  message_id uuid,
  sent_at timestamptz,
  PRIMARY KEY (user_id, memory_id)
);
CREATE INDEX ON special_moments (author_id);
CREATE INDEX ON special_moments (user_id) WHERE sent_at IS NULL;

-- The sessions that collect notifications.
CREATE TABLE push_phones (
  token_hash bytea PRIMARY KEY REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE push_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL REFERENCES push_phones ON DELETE CASCADE,
  memory_ids text[] NOT NULL
);
CREATE INDEX ON push_outbox (token_hash);
