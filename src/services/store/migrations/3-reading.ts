export const indexStory = `
  INSERT INTO stories (id, happened_at, type, author_id, special, chosen_chapter, cover_photo_id)
  SELECT new.id, new.happened_at, new.entry_type, new.author_id,
    coalesce(new.data ->> 'special', false),
    iif(new.kind = 'birthStory', 'birth', new.data ->> 'chapterId'),
    iif(
      new.entry_type = 'voice' OR new.data ->> 'private',
      NULL,
      nullif(new.data ->> '$.mediaIds[0]', new.data ->> '$.recording.id')
    )
  WHERE new.entry_type IS NOT NULL;`;

const isStory = (row: 'old' | 'new') => `${row}.kind IN ('memory', 'birthStory')`;

export const reading = `
  -- What the timeline filters by. It is null for whatever the timeline never shows.
  ALTER TABLE records ADD COLUMN entry_type TEXT AS (
    CASE
      WHEN kind = 'careEntry' THEN data ->> 'kind'
      WHEN data IS NULL OR data ->> 'deletedAt' IS NOT NULL THEN NULL
      WHEN kind = 'memory' THEN data ->> 'type'
      WHEN kind IN ('birthStory', 'growthEntry', 'kickSession', 'contraction') THEN kind
    END
  );
  CREATE INDEX timeline ON records (entry_type, happened_at, id) WHERE entry_type IS NOT NULL;
  CREATE INDEX deleted_memories ON records (updated_at)
    WHERE kind = 'memory' AND data ->> 'deletedAt' IS NOT NULL;

  -- What chapters and search need of each memory and of the birth story, apart from their JSON.
  CREATE TABLE stories (
    id TEXT PRIMARY KEY,
    happened_at TEXT,
    type TEXT,
    author_id TEXT,
    special INTEGER,
    chosen_chapter TEXT,
    -- The first photo, unless it is private.
    cover_photo_id TEXT,
    -- SQLite can't fold accents, so this is null until the next search fills it in.
    search_text TEXT
  );
  CREATE INDEX stories_by_date ON stories (happened_at, id, chosen_chapter, special, cover_photo_id);
  CREATE INDEX stories_placed_by_hand ON stories (chosen_chapter, happened_at, id)
    WHERE chosen_chapter IS NOT NULL;
  CREATE INDEX special_stories ON stories (happened_at, id) WHERE special;
  CREATE INDEX stories_to_fold ON stories (id) WHERE search_text IS NULL;

  CREATE TRIGGER story_inserted AFTER INSERT ON records WHEN ${isStory('new')} BEGIN
    ${indexStory}
  END;
  CREATE TRIGGER story_updated AFTER UPDATE OF data, author_id ON records WHEN ${isStory('new')} BEGIN
    DELETE FROM stories WHERE id = old.id;
    ${indexStory}
  END;
  CREATE TRIGGER story_deleted AFTER DELETE ON records WHEN ${isStory('old')} BEGIN
    DELETE FROM stories WHERE id = old.id;
  END;
`;
