export const justSent = `
  -- The files that the server may have in none of its backups yet.
  CREATE TABLE just_sent (id TEXT PRIMARY KEY, sent_at INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX just_sent_by_time ON just_sent (sent_at);
`;
