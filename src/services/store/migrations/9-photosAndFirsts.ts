// These two follow `photosOf` and `isFirst`.
const PHOTO_COUNT = `(
  SELECT count(*) FROM json_each(data, '$.mediaIds') WHERE value IS NOT coalesce(
    data ->> '$.recording.id',
    iif(entry_type = 'voice' AND data ->> 'photos' IS NULL, data ->> '$.mediaIds[0]', NULL)
  )
)`;

const IS_FIRST = `coalesce(data ->> 'first', iif(data ->> 'title' LIKE '%first%', (
  WITH RECURSIVE title (unread, letters) AS (
    SELECT lower(data ->> 'title'), ''
    UNION ALL
    SELECT substr(unread, 2), letters || iif(unread GLOB '[a-z0-9]*', substr(unread, 1, 1), '')
    FROM title WHERE unread <> ''
  )
  SELECT letters FROM title WHERE unread = ''
) IN (
  'firstcraving', 'firstflutter', 'firstheartbeat', 'firsthiccups', 'firstkick', 'firstscan',
  'firsttinyclothes', 'firstbath', 'firstbook', 'firstdance', 'firstdrawing', 'firstfriend',
  'firsthaircut', 'firstlaugh', 'firstouting', 'firstshoes', 'firstsmile', 'firstsnow', 'firststeps',
  'firstswim', 'firsttaste', 'firsttooth', 'firsttrip', 'firstwave', 'firstword'
), false))`;

/** `story` is a row of `journal_stories`, and `tables` are those to read it and its record from. */
const indexStory = (story: string, tables: string) => `
  INSERT INTO photo_stories
  SELECT ${story}.journal_id, ${story}.happened_at, ${story}.id, ${story}.chosen_chapter,
    ${PHOTO_COUNT} AS photo_count
  FROM ${tables} WHERE records.id = ${story}.id AND photo_count > 0;

  INSERT INTO firsts
  SELECT ${story}.journal_id, ${story}.happened_at, ${story}.id
  FROM ${tables} WHERE records.id = ${story}.id AND kind = 'memory' AND ${IS_FIRST};`;

const OLD_STORY = '(journal_id, happened_at, id) = (old.journal_id, old.happened_at, old.id)';

export const photosAndFirsts = `
  -- The rows of journal_stories that have photos.
  CREATE TABLE photo_stories (
    journal_id TEXT NOT NULL,
    happened_at TEXT NOT NULL,
    id TEXT NOT NULL,
    chosen_chapter TEXT,
    photo_count INTEGER NOT NULL,
    PRIMARY KEY (journal_id, happened_at, id)
  ) WITHOUT ROWID;
  CREATE INDEX photos_placed_by_hand ON photo_stories (chosen_chapter, journal_id, happened_at, id)
    WHERE chosen_chapter IS NOT NULL;

  -- And those that are firsts.
  CREATE TABLE firsts (
    journal_id TEXT NOT NULL,
    happened_at TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (journal_id, happened_at, id)
  ) WITHOUT ROWID;

  ${indexStory('journal_stories', 'journal_stories, records')}

  CREATE TRIGGER story_placed AFTER INSERT ON journal_stories BEGIN
    ${indexStory('new', 'records')}
  END;
  CREATE TRIGGER story_removed AFTER DELETE ON journal_stories BEGIN
    DELETE FROM photo_stories WHERE ${OLD_STORY};
    DELETE FROM firsts WHERE ${OLD_STORY};
  END;
`;
