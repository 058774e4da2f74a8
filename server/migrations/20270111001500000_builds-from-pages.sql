ALTER TABLE book_builds
  ADD COLUMN format text NOT NULL DEFAULT 'hardcover',
  -- Null for a build from before this was kept.
  ADD COLUMN volume_count integer,
  -- The photos on its pages, and the recordings and clips that its codes play.
  ADD COLUMN file_ids uuid[] NOT NULL DEFAULT '{}';

-- Nothing says which files an earlier build prints, so it counts as printing all that its records list.
UPDATE book_builds SET file_ids = ARRAY(
  SELECT DISTINCT file_id FROM record_files
  WHERE space_id IN (family_id, user_id) AND record_id = ANY(memory_ids)
);

-- A build's memory_ids also name the measurements on its growth page.
CREATE TRIGGER lapse_builds_with_growth AFTER INSERT OR UPDATE OF data ON records FOR EACH ROW
WHEN (new.kind = 'growthEntry' AND new.data IS NULL AND new.space_type = 'shared')
EXECUTE FUNCTION lapse_builds_with_memory();

CREATE FUNCTION lapse_builds_with_file() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
  PERFORM lapse_build(id, 'memory_gone') FROM book_builds
  WHERE old.space_id IN (family_id, user_id)
    AND old.record_id = ANY(memory_ids) AND old.file_id = ANY(file_ids)
    AND NOT EXISTS (
      SELECT FROM record_files
      WHERE space_id IN (family_id, user_id) AND (record_id, file_id) = (old.record_id, old.file_id)
    );
  RETURN NULL;
END $$;

-- It waits for the commit, since sharing a memory unlists its files in one space and lists them in another.
CREATE CONSTRAINT TRIGGER lapse_builds_with_file AFTER DELETE ON record_files
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION lapse_builds_with_file();
