const STORY_KINDS = `('memory', 'birthStory')`;

/** SQL: the child or the journal that an id leads to. An unknown id, or none, is the first child's. */
const lookUp = (column: 'child_id' | 'journal_id', namedId: string) => `coalesce(
  (SELECT children.${column} FROM children WHERE named_id = ${namedId}),
  (SELECT children.${column} FROM children WHERE named_id = 'child')
)`;

const childOf = (data: string) => lookUp('child_id', `${data} ->> 'childId'`);

const placeEntry = `WHEN new.child_id <> ${childOf('new.data')} BEGIN
  UPDATE records SET child_id = ${childOf('data')} WHERE id = new.id;
END;`;

const placeStories = (condition: string) => `
  INSERT INTO journal_stories
  SELECT id, journal_id, happened_at, entry_type, coalesce(data ->> 'special', false),
    iif(
      kind = 'birthStory',
      iif(journal_id = 'child', 'birth', 'birth:' || journal_id),
      coalesce(
        (SELECT value FROM json_each(data, '$.otherChapterIds') WHERE instr(value, journal_id)),
        data ->> 'chapterId'
      )
    ),
    iif(
      entry_type = 'voice' OR data ->> 'private',
      NULL,
      nullif(data ->> '$.mediaIds[0]', data ->> '$.recording.id')
    )
  FROM (
    SELECT records.*, ${lookUp('journal_id', `coalesce(named.value, data ->> 'childId')`)} AS journal_id
    FROM records LEFT JOIN json_each(data, '$.childIds') AS named
    WHERE kind IN ${STORY_KINDS} AND entry_type IS NOT NULL AND ${condition}
  ) WHERE true
  ON CONFLICT DO NOTHING;`;

const entries = `
  -- Which child and journal each id leads to. childIndex.ts fills it.
  CREATE TABLE children (
    named_id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL,
    journal_id TEXT NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO children VALUES ('child', 'child', 'child');

  ALTER TABLE records ADD COLUMN child_id TEXT NOT NULL DEFAULT 'child';
  CREATE TRIGGER entry_inserted AFTER INSERT ON records ${placeEntry}
  CREATE TRIGGER entry_updated AFTER UPDATE OF data ON records ${placeEntry}

  DROP INDEX timeline;
  DROP INDEX care_by_instant;
  DROP INDEX bottles_by_instant;
  CREATE INDEX timeline ON records (child_id, entry_type, happened_at, id) WHERE entry_type IS NOT NULL;
  CREATE INDEX care_by_instant ON records (child_id, data ->> 'kind', unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry';
  CREATE INDEX bottles_by_instant ON records (child_id, unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry' AND data ->> 'ml' IS NOT NULL;
  CREATE INDEX placed_by_hand ON records (author_id) WHERE kind = 'memory'
    AND coalesce(data ->> 'chapterId', data ->> '$.otherChapterIds[0]') IS NOT NULL;
  CREATE INDEX private_by_children ON records (coalesce(data -> 'childIds', data -> 'childId'))
    WHERE space = 'personal' AND entry_type IS NOT NULL;`;

const indexStory = `
  INSERT INTO stories (id, happened_at, type, author_id, special)
  SELECT new.id, new.happened_at, new.entry_type, new.author_id, coalesce(new.data ->> 'special', false)
  WHERE new.entry_type IS NOT NULL;
  ${placeStories('records.id = new.id')}`;

const forgetStory = `
  DELETE FROM stories WHERE id = old.id;
  DELETE FROM journal_stories WHERE id = old.id;`;

const stories = `
  -- A memory has a row here for each journal that it shows in, and one in \`stories\` for search.
  CREATE TABLE journal_stories (
    id TEXT NOT NULL,
    journal_id TEXT NOT NULL,
    happened_at TEXT,
    type TEXT,
    special INTEGER,
    chosen_chapter TEXT,
    -- The first photo, unless it is private.
    cover_photo_id TEXT,
    PRIMARY KEY (id, journal_id)
  ) WITHOUT ROWID;
  ${placeStories('true')}
  CREATE INDEX journal_by_date
    ON journal_stories (journal_id, happened_at, id, chosen_chapter, special, cover_photo_id);
  CREATE INDEX journal_by_type ON journal_stories (journal_id, type, happened_at, id);
  CREATE INDEX journal_placed_by_hand ON journal_stories (chosen_chapter, journal_id, happened_at, id)
    WHERE chosen_chapter IS NOT NULL;

  DROP TRIGGER story_inserted;
  DROP TRIGGER story_updated;
  DROP TRIGGER story_deleted;
  DROP INDEX stories_by_date;
  DROP INDEX stories_placed_by_hand;
  ALTER TABLE stories DROP COLUMN chosen_chapter;
  ALTER TABLE stories DROP COLUMN cover_photo_id;
  CREATE INDEX stories_by_date ON stories (happened_at, id);

  CREATE TRIGGER story_inserted AFTER INSERT ON records WHEN new.kind IN ${STORY_KINDS} BEGIN
    ${indexStory}
  END;
  CREATE TRIGGER story_updated AFTER UPDATE OF data, author_id ON records
  WHEN new.kind IN ${STORY_KINDS} BEGIN
    ${forgetStory}
    ${indexStory}
  END;
  CREATE TRIGGER story_deleted AFTER DELETE ON records WHEN old.kind IN ${STORY_KINDS} BEGIN
    ${forgetStory}
  END;`;

// The birth form gains the name and the day, and starts with no time. A draft's time may have been
// chosen, so it stays if it fits the birth date.
const birthDraft = `
  UPDATE phone_values SET value = json_set(
    value, '$.base.name', coalesce((SELECT data ->> 'name' FROM records WHERE id = 'child'), ''),
    '$.values.bornOn', substr(value ->> '$.values.bornAt', 1, 10)
  )
  WHERE name = 'draft:birthStory';

  UPDATE phone_values SET value = json_set(
    value, '$.base.bornAt',
    coalesce((SELECT (data ->> 'birthDate') || 'T12:00:00Z' FROM records WHERE id = 'child'), ''),
    '$.base.isTimeUnknown', json('true'), '$.values.isTimeUnknown', json('false')
  )
  WHERE name = 'draft:birthStory'
    AND NOT EXISTS (SELECT 1 FROM records WHERE id = 'birthStory' AND data IS NOT NULL)
    AND NOT EXISTS (
      SELECT 1 FROM records
      WHERE id = 'child' AND data ->> 'birthDate' <> substr(value ->> '$.values.bornAt', 1, 10)
    );`;

export const children = entries + stories + birthDraft;

/** Sorts every record again, after a change to the `children` table. */
export const PLACE_ALL = [
  `UPDATE records SET child_id = ${childOf('data')} WHERE child_id <> ${childOf('data')}`,
  'DELETE FROM journal_stories',
  placeStories('true'),
];
