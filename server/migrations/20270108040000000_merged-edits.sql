-- RecordRow.ts describes these.
ALTER TABLE records
  DROP COLUMN recent_versions,
  ADD COLUMN field_edits jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN history jsonb NOT NULL DEFAULT '[]';
ALTER TABLE records RENAME COLUMN inherited_at TO restored_version;

-- Finds a user's id when they delete their account.
CREATE FUNCTION editors_in(field_edits jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
RETURN jsonb_path_query_array(field_edits, '$.*.by') || jsonb_path_query_array(field_edits, '$.*.alsoBy');
CREATE INDEX ON records USING gin (editors_in(field_edits)) WHERE field_edits <> '{}';

-- A row has the present epoch only once it has been edited in it.
UPDATE records SET epoch_id = NULL WHERE restored_version = updated_at;

-- A memory that left with a partner is a new version, so an edit of the shared one can't share it.
UPDATE records AS kept SET updated_at = updated_at + interval '1 ms', edit_id = NULL, revision = 0
WHERE space_type = 'personal' AND kind = 'memory' AND data IS NOT NULL AND EXISTS (
  SELECT FROM records AS tombstone
  WHERE (id, author_id, updated_at) = (kept.id, kept.author_id, kept.updated_at) AND withdrawn
    AND space_id NOT IN (SELECT space_id FROM members WHERE user_id = kept.author_id)
);

-- A family's name and birth date become its first child. A phone may name either's stamp as a base.
INSERT INTO records (
  space_id, space_type, id, kind, author_id, editor_id, revision, updated_at, data, history, epoch_id
)
SELECT space_id, 'shared', 'child', 'child', coalesce(name.author_id, birth.author_id),
  coalesce(name.editor_id, birth.editor_id), 0, greatest(name.updated_at, birth.updated_at),
  jsonb_strip_nulls(jsonb_build_object('name', name.data -> 'name', 'birthDate', birth.data -> 'date')),
  CASE WHEN name.updated_at <> birth.updated_at THEN jsonb_build_array(jsonb_build_object(
    'updatedAt',
    to_char(least(name.updated_at, birth.updated_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'editId', NULL, 'digests', '{}'::jsonb
  )) ELSE '[]' END,
  coalesce(name.epoch_id, birth.epoch_id)
FROM (SELECT * FROM records WHERE id = 'babyName') AS name
FULL JOIN (SELECT * FROM records WHERE id = 'birthDate') AS birth USING (space_id);

DELETE FROM records WHERE id IN ('babyName', 'birthDate');

-- Those that are left were kept from a former family.
UPDATE records SET kind = 'child', revision = 0, data = CASE
  WHEN data ? 'date' THEN jsonb_build_object('birthDate', data -> 'date') ELSE data
END
WHERE kind IN ('babyName', 'birthDate');

-- The rows that were given revision 0 above get new ones, so that phones pull them.
WITH changed AS (
  SELECT space_id, id, row_number() OVER (PARTITION BY space_id) AS place
  FROM records WHERE revision = 0
), counted AS (
  UPDATE spaces SET revision = revision + total
  FROM (SELECT space_id, count(*) AS total FROM changed GROUP BY 1) AS totals
  WHERE id = space_id RETURNING space_id, revision - total AS previous_revision
)
UPDATE records SET revision = previous_revision + place
FROM changed JOIN counted USING (space_id)
WHERE (records.space_id, records.id) = (changed.space_id, changed.id);
