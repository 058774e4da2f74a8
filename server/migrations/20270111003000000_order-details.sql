-- An order outlives its build, so it keeps its own copy of these.
ALTER TABLE book_orders
  ADD COLUMN format text NOT NULL DEFAULT 'hardcover',
  -- Null for an order from before this was kept.
  ADD COLUMN volume_count integer,
  ADD COLUMN family_id uuid,
  ADD COLUMN journal_id text NOT NULL DEFAULT 'child',
  -- Its parent no longer sees it. The row stays, so that a shop is told that it is cancelled.
  ADD COLUMN is_discarded boolean NOT NULL DEFAULT false;

UPDATE book_orders
SET format = builds.format, volume_count = builds.volume_count, family_id = builds.family_id
FROM book_builds AS builds WHERE builds.id = build_id;
