export const retries = `
  -- Set when the server rejected a save only because the account was full.
  ALTER TABLE outbox ADD COLUMN awaits_room INTEGER NOT NULL DEFAULT false;

  -- Waits are kept in memory, where a wrong clock can't leave one for years.
  ALTER TABLE uploads DROP COLUMN retry_at;
  ALTER TABLE wanted_thumbnails DROP COLUMN retry_at;

  -- A format 1 app took a proxy's 413 for this verdict.
  UPDATE records SET rejection = NULL
  WHERE id IN (SELECT record_id FROM outbox) AND rejection = 'This is too long to send in one piece';

  -- A finished take's note holds its file only until a draft or a record does.
  CREATE TRIGGER take_kept AFTER INSERT ON file_holders BEGIN
    DELETE FROM phone_values WHERE name = 'take:' || new.file_id AND name <> new.holder;
  END;
`;
