-- When each of the job queue's runners last reported that it was still at work on a long job.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
