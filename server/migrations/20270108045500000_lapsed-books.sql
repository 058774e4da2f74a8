ALTER TABLE book_builds
  -- The memories whose words or photos are on its pages.
  ADD COLUMN memory_ids text[] NOT NULL DEFAULT '{}',
  -- Why it can no longer be downloaded or ordered. Its status is then 'failed'.
  ADD COLUMN lapse text;
CREATE INDEX ON book_builds (family_id);

-- Why the server cancelled it before it was paid for.
ALTER TABLE book_orders ADD COLUMN lapse text;

CREATE FUNCTION lapse_build(lapsed_id uuid, reason text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE book_builds SET status = 'failed', lapse = reason, layout = NULL
  WHERE id = lapsed_id AND lapse IS NULL;
  IF NOT FOUND THEN RETURN; END IF;

  UPDATE book_orders SET status = 'cancelled', status_at = now(), lapse = reason, build_id = NULL
  WHERE build_id = lapsed_id AND status IN ('unpaid', 'abandoned');
  PERFORM graphile_worker.add_job('clearBookFiles');
END $$;

-- These are triggers so that no way of withdrawing a memory or ending a membership can miss a book.
-- They have the server's rights, since a push has only its user's.

CREATE FUNCTION lapse_builds_with_memory() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND old.data IS NULL AND new.data IS NULL THEN RETURN NULL; END IF;
  PERFORM lapse_build(id, 'memory_gone') FROM book_builds
  WHERE new.space_id IN (family_id, user_id) AND new.id = ANY(memory_ids);
  RETURN NULL;
END $$;

-- A memory that is withdrawn from a personal space has only been shared.
CREATE TRIGGER lapse_builds_with_memory AFTER INSERT OR UPDATE OF data ON records FOR EACH ROW
WHEN (
  new.kind IN ('memory', 'birthStory') AND (new.data IS NULL OR new.deleted_at IS NOT NULL)
  AND NOT (new.withdrawn AND new.space_type = 'personal')
)
EXECUTE FUNCTION lapse_builds_with_memory();

CREATE FUNCTION lapse_builds_of_member() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
  PERFORM lapse_build(id, 'left_family') FROM book_builds
  WHERE (user_id, family_id) = (old.user_id, old.space_id);
  RETURN NULL;
END $$;

CREATE TRIGGER lapse_builds_of_member AFTER DELETE ON members FOR EACH ROW
EXECUTE FUNCTION lapse_builds_of_member();

-- Nothing says what an earlier build holds, so it counts as holding all that its maker could see.
UPDATE book_builds SET memory_ids = ARRAY(
  SELECT DISTINCT records.id FROM records
  WHERE space_id IN (family_id, user_id) AND kind IN ('memory', 'birthStory')
);

SELECT lapse_build(id, 'left_family') FROM book_builds
WHERE (user_id, family_id) NOT IN (SELECT user_id, space_id FROM members);

SELECT lapse_build(id, 'memory_gone') FROM book_builds WHERE EXISTS (
  SELECT FROM records
  WHERE space_id IN (family_id, user_id) AND records.id = ANY(memory_ids)
    AND (deleted_at > wanted_at OR data IS NULL AND updated_at > wanted_at)
    AND NOT (withdrawn AND space_type = 'personal')
);

-- A link that comes back from the ledger has only its token's hash, and may be back before its
-- recording is.
ALTER TABLE listening_links
  ADD COLUMN token_hash text UNIQUE,
  ADD COLUMN is_in_ledger boolean NOT NULL DEFAULT false,
  ALTER COLUMN token DROP NOT NULL,
  DROP CONSTRAINT listening_links_token_key,
  DROP CONSTRAINT listening_links_recording_id_fkey;
DROP INDEX listening_links_recording_id_idx;
UPDATE listening_links SET token_hash = encode(sha256(convert_to(token, 'UTF8')), 'hex');
ALTER TABLE listening_links ALTER COLUMN token_hash SET NOT NULL;
