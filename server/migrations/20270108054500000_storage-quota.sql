-- About what a record takes in the database: its JSON, its own row, and the rows of each file it lists.
ALTER TABLE records ADD COLUMN stored_bytes integer NOT NULL GENERATED ALWAYS AS (
  coalesce(octet_length(data::text), 0) + octet_length(field_edits::text) + octet_length(history::text)
  + 300 + 500 * coalesce(jsonb_array_length(jsonb_path_query_array(data, '$.mediaIds[*]')), 0)
) STORED;

-- A running total, so that checking the quota costs the same for every family.
ALTER TABLE spaces ADD COLUMN stored_bytes bigint NOT NULL DEFAULT 0;
UPDATE spaces SET stored_bytes = total
FROM (SELECT space_id, sum(stored_bytes) AS total FROM records GROUP BY 1) AS totals
WHERE id = space_id;

CREATE FUNCTION count_stored_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF tg_op = 'INSERT' THEN
    UPDATE spaces SET stored_bytes = stored_bytes + total
    FROM (SELECT space_id, sum(stored_bytes) AS total FROM new_rows GROUP BY 1) AS totals
    WHERE id = space_id;
  ELSIF tg_op = 'DELETE' THEN
    UPDATE spaces SET stored_bytes = stored_bytes - total
    FROM (SELECT space_id, sum(stored_bytes) AS total FROM old_rows GROUP BY 1) AS totals
    WHERE id = space_id;
  ELSE
    UPDATE spaces SET stored_bytes = stored_bytes + total
    FROM (
      SELECT space_id, sum(bytes) AS total FROM (
        SELECT space_id, stored_bytes AS bytes FROM new_rows
        UNION ALL SELECT space_id, -stored_bytes FROM old_rows
      ) AS changes GROUP BY 1
    ) AS totals
    WHERE id = space_id AND total <> 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON records
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_stored_bytes();
CREATE TRIGGER count_updated AFTER UPDATE ON records
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION count_stored_bytes();
CREATE TRIGGER count_deleted AFTER DELETE ON records
  REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION count_stored_bytes();

GRANT UPDATE (stored_bytes) ON spaces TO pg_database_owner;
