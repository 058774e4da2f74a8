-- Book builds move from leases to the job queue, which counts their attempts.
SELECT graphile_worker.add_job('buildBook', json_build_object('buildId', id), run_at => wanted_at)
FROM book_builds WHERE status = 'building';

ALTER TABLE book_builds DROP COLUMN lease_id, DROP COLUMN leased_until, DROP COLUMN attempts;
DROP INDEX book_builds_wanted_at_idx;

-- No runner takes this job any more: each instance clears its own scratch files.
SELECT graphile_worker.complete_jobs(array_agg(id))
FROM graphile_worker.jobs WHERE task_identifier = 'clearAbandonedUploads';
