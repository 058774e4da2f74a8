/** Keeps `file_holders` in step with the `mediaIds` in a table's JSON column. */
export const holdFiles = (table: string, key: string, json: string) => {
  // Compared with a number, the holders would all be scanned.
  const letGo = `DELETE FROM file_holders WHERE holder = CAST(old.${key} AS TEXT);`;
  const hold = `
    INSERT INTO file_holders
    SELECT DISTINCT new.${key}, listed.value FROM json_each(new.${json}, '$.mediaIds') AS listed
    WHERE listed.type = 'text' AND listed.value NOT GLOB '*[^0-9a-f-]*';`;
  return `
    CREATE TRIGGER ${table}_inserted AFTER INSERT ON ${table} BEGIN ${hold} END;
    CREATE TRIGGER ${table}_updated AFTER UPDATE OF ${json} ON ${table} BEGIN ${letGo} ${hold} END;
    CREATE TRIGGER ${table}_deleted AFTER DELETE ON ${table} BEGIN ${letGo} END;`;
};

export const files = `
  -- A file stays on the phone for as long as a record or a draft holds it.
  CREATE TABLE file_holders (
    holder TEXT NOT NULL,
    file_id TEXT NOT NULL,
    PRIMARY KEY (holder, file_id)
  ) WITHOUT ROWID;
  CREATE INDEX holders_by_file ON file_holders (file_id);
  ${holdFiles('records', 'id', 'data')}
  ${holdFiles('phone_values', 'name', 'value')}

  -- Files that lost a holder and may have none left, so that tidying up never scans them all.
  CREATE TABLE released_files (id TEXT NOT NULL);
  CREATE TRIGGER file_released AFTER DELETE ON file_holders BEGIN
    INSERT INTO released_files VALUES (old.file_id);
  END;

  -- Files that exist only on this phone.
  CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER NOT NULL DEFAULT 0,
    problem TEXT
  );

  CREATE TABLE wanted_thumbnails (id TEXT PRIMARY KEY, retry_at INTEGER NOT NULL DEFAULT 0);
`;
