-- PostgreSQL takes a space that is newer than its statistics for empty, and then looked up each id
-- by reading the whole space through this index. Now only a query that says `revision > 0` can use it.
DROP INDEX records_space_id_revision_idx;
CREATE INDEX records_by_revision ON records (space_id, revision) WHERE revision > 0;
