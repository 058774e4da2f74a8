export const records = `
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    space TEXT NOT NULL,
    author_id TEXT,
    updated_at TEXT NOT NULL,
    -- These four are set while the row holds a change that the server hasn't taken.
    edit_id TEXT,
    base_updated_at TEXT,
    family_id TEXT,
    rejection TEXT,
    -- Sorts by the day and the clock where it happened.
    happened_at TEXT AS (
      coalesce(data ->> 'occurredAt', data ->> 'start', data ->> 'bornAt', data ->> 'date')
    ) STORED,
    data TEXT
  );
  CREATE INDEX records_by_kind ON records (kind, happened_at, id) WHERE data IS NOT NULL;
  CREATE INDEX unsent_records ON records (updated_at) WHERE edit_id IS NOT NULL;

  -- What never leaves this phone: drafts, the sync cursor, its own settings.
  CREATE TABLE phone_values (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
