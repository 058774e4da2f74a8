const clipIdsIn = (json: string, photosPath: string) => `
  json_tree(${json}, '${photosPath}') AS clip
  WHERE clip.key = 'id' AND clip.path GLOB '*.clip'
    AND clip.type = 'text' AND clip.value NOT GLOB '*[^0-9a-f-]*'`;

/** Has `file_holders` follow the clips in a table's JSON column, as well as its `mediaIds`. */
function holdClipsToo(table: string, key: string, json: string, photosPath: string) {
  const hold = `
    INSERT INTO file_holders
    SELECT new.${key}, listed.value FROM json_each(new.${json}, '$.mediaIds') AS listed
    WHERE listed.type = 'text' AND listed.value NOT GLOB '*[^0-9a-f-]*'
    UNION SELECT new.${key}, clip.value FROM ${clipIdsIn(`new.${json}`, photosPath)};`;
  return `
    DROP TRIGGER ${table}_inserted;
    DROP TRIGGER ${table}_updated;
    CREATE TRIGGER ${table}_inserted AFTER INSERT ON ${table} BEGIN ${hold} END;
    CREATE TRIGGER ${table}_updated AFTER UPDATE OF ${json} ON ${table} BEGIN
      DELETE FROM file_holders WHERE holder = CAST(old.${key} AS TEXT);
      ${hold}
    END;

    -- The app may have pulled clips before it knew of them.
    INSERT OR IGNORE INTO file_holders
    SELECT ${table}.${key}, clip.value FROM ${table}, ${clipIdsIn(`${table}.${json}`, photosPath)};`;
}

export const clips = `
  ${holdClipsToo('records', 'id', 'data', '$.photos')}
  ${holdClipsToo('outbox', 'position', 'data', '$.photos')}
  ${holdClipsToo('phone_values', 'name', 'value', '$.values.photos')}
`;
