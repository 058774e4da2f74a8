import { holdFiles } from './2-files';
import { indexStory } from './3-reading';

const outboxTable = `
  -- The changes that the server has yet to take. outbox.ts describes the columns.
  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL,
    edit_id TEXT NOT NULL,
    resent_from TEXT,
    family_id TEXT,
    updated_at TEXT NOT NULL,
    synced_at TEXT,
    synced_data TEXT,
    base TEXT,
    data TEXT,
    unhidden_data TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (record_id);
  ${holdFiles('outbox', 'position', 'data')}

  INSERT INTO outbox (record_id, edit_id, resent_from, family_id, updated_at, synced_at, data)
  SELECT id, edit_id, iif(base_updated_at = updated_at, space, NULL), family_id, updated_at,
    base_updated_at, data
  FROM records WHERE edit_id IS NOT NULL ORDER BY updated_at;`;

const asChild = (data: string) =>
  `iif(${data} ->> 'date' IS NULL, ${data}, json_object('birthDate', ${data} ->> 'date'))`;

// An unsent name or date becomes one edit of the child, from values that are no longer known.
const firstChild = `
  INSERT OR REPLACE INTO records (id, kind, space, author_id, updated_at, data)
  SELECT 'child', 'child', 'shared', author_id, max(updated_at), json_object(
    'name', coalesce((SELECT data ->> 'name' FROM records WHERE id = 'babyName'), ''),
    'birthDate', (SELECT data ->> 'date' FROM records WHERE id = 'birthDate')
  )
  FROM records WHERE id IN ('babyName', 'birthDate') HAVING count(*) > 0;

  INSERT INTO outbox (record_id, edit_id, resent_from, family_id, updated_at, base, data)
  SELECT 'child', outbox.edit_id, resent_from, outbox.family_id, max(outbox.updated_at), json_object(
    'name', iif(sum(record_id = 'babyName'), 'unknown', child.data ->> 'name'),
    'birthDate', iif(sum(record_id = 'birthDate'), 'unknown', child.data ->> 'birthDate')
  ), child.data
  FROM outbox, records AS child WHERE child.id = 'child' AND record_id IN ('babyName', 'birthDate')
  HAVING count(*) > 0;
  DELETE FROM outbox WHERE record_id IN ('babyName', 'birthDate');
  DELETE FROM records WHERE id IN ('babyName', 'birthDate');

  -- Those that are left were kept from a former family.
  UPDATE outbox SET data = ${asChild('data')}
  WHERE record_id IN (SELECT id FROM records WHERE kind = 'birthDate');
  UPDATE records SET kind = 'child', data = ${asChild('data')} WHERE kind IN ('babyName', 'birthDate');`;

// SQLite can't make a generated column a plain one, so the table is made anew, with its indexes and triggers.
const recordsTable = `
  CREATE TABLE new_records (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    space TEXT NOT NULL,
    author_id TEXT,
    updated_at TEXT NOT NULL,
    -- Why the server refused this phone's change.
    rejection TEXT,
    -- The app fills these in from the kind's rules, once it knows the kind.
    is_indexed INTEGER NOT NULL,
    happened_at TEXT,
    entry_type TEXT,
    data TEXT
  );
  INSERT INTO new_records
  SELECT id, kind, space, author_id, updated_at, rejection, happened_at IS NOT NULL OR data IS NULL,
    happened_at, entry_type, data
  FROM records;
  DROP TABLE records;
  ALTER TABLE new_records RENAME TO records;

  CREATE INDEX records_to_index ON records (kind) WHERE NOT is_indexed;
  CREATE INDEX records_by_kind ON records (kind, happened_at, id) WHERE data IS NOT NULL;
  CREATE INDEX timeline ON records (entry_type, happened_at, id) WHERE entry_type IS NOT NULL;
  CREATE INDEX deleted_memories ON records (updated_at)
    WHERE kind = 'memory' AND data ->> 'deletedAt' IS NOT NULL;
  CREATE INDEX kept_copies ON records (data ->> 'keptFromId')
    WHERE kind = 'memory' AND data ->> 'keptFromId' IS NOT NULL;
  CREATE INDEX came_along ON records (happened_at, id)
    WHERE space = 'personal' AND entry_type IS NOT NULL AND data ->> 'cameAlong';
  CREATE INDEX care_by_instant ON records (data ->> 'kind', unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry';
  CREATE INDEX bottles_by_instant ON records (unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry' AND data ->> 'ml' IS NOT NULL;
  CREATE INDEX running_care ON records (kind)
    WHERE kind = 'careEntry' AND data ->> 'end' IS NULL
      AND (data ->> 'kind' IN ('sleep', 'nap') OR data ->> 'feedType' IN ('breastL', 'breastR'));
  CREATE INDEX flow_days ON records (happened_at)
    WHERE kind = 'cycleDay' AND data ->> 'flow' <> 'none';

  ${holdFiles('records', 'id', 'data')}
  CREATE TRIGGER story_inserted AFTER INSERT ON records WHEN new.kind IN ('memory', 'birthStory') BEGIN
    ${indexStory}
  END;
  CREATE TRIGGER story_updated AFTER UPDATE OF data, author_id ON records
  WHEN new.kind IN ('memory', 'birthStory') BEGIN
    DELETE FROM stories WHERE id = old.id;
    ${indexStory}
  END;
  CREATE TRIGGER story_deleted AFTER DELETE ON records WHEN old.kind IN ('memory', 'birthStory') BEGIN
    DELETE FROM stories WHERE id = old.id;
  END;`;

// A birth story's draft is from a former family if it edits a story that isn't here, or if it
// wasn't made from the one that is and the user has closed a garden of their own.
const draftScopes = `
  UPDATE phone_values AS draft SET value = json_set(value, '$.scope', json_object(
    'familyId', (
      SELECT value ->> '$.family.id' FROM phone_values WHERE name = 'membership' AND NOT (
        draft.name = 'draft:birthStory' AND iif(
          EXISTS (SELECT 1 FROM records WHERE id = 'birthStory'),
          draft.value ->> '$.values.madeFrom' IS NOT (SELECT updated_at FROM records WHERE id = 'birthStory')
            AND EXISTS (SELECT 1 FROM records WHERE kind IN ('child', 'pregnancy') AND space = 'personal'),
          draft.value ->> '$.values.madeFrom' IS NOT NULL
        )
      )
    ),
    'pregnancyId', (
      SELECT id FROM records
      WHERE kind = 'pregnancy' AND space = 'shared' AND data IS NOT NULL
        AND coalesce(data ->> 'endedOn', '9') >= substr(draft.value ->> '$.values.bornAt', 1, 10)
      ORDER BY data ->> 'dueDate' LIMIT 1
    )
  ))
  WHERE name GLOB 'draft:*';`;

// A draft now holds the record that it began from. Where that version is gone, a birth story's
// date and measurements are taken as untouched, so that saving it undoes no correction.
const draftBases = `
  UPDATE phone_values SET value = json_set(
    json_remove(value, '$.values.madeFrom', '$.values.opened'),
    '$.base',
    json(coalesce(value -> '$.values.opened', (
      SELECT data FROM records
      WHERE id = replace(substr(name, 7), 'memory:', '') AND updated_at = value ->> '$.values.madeFrom'
    ), iif(name = 'draft:birthStory', json_object(
      'bornAt', value ->> '$.values.bornAt', 'placeType', '', 'text', '', 'mediaIds', json_array(),
      'weightG', value ->> '$.values.weightG.original', 'lengthCm', value ->> '$.values.lengthCm.original'
    ), NULL)))
  )
  WHERE name GLOB 'draft:*';
  DELETE FROM phone_values WHERE name GLOB 'tiedStamp:*';`;

export const outbox = outboxTable + firstChild + recordsTable + draftScopes + draftBases;
