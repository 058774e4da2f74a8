export const dataAndSpace = `
  -- It waits for Wi-Fi. So does a file that a restored server asks for again, by this default.
  ALTER TABLE uploads ADD COLUMN is_bulk INTEGER NOT NULL DEFAULT true;
  UPDATE uploads SET is_bulk = kind = 'video' OR (SELECT count(*) FROM uploads) > 20;

  -- The full-size files that came from the server, with the last used last.
  CREATE TABLE downloads (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, bytes INTEGER NOT NULL);
`;
