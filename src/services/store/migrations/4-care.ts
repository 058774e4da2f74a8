export const care = `
  -- happened_at sorts by the clock on the wall. "Last fed" needs the true instant.
  CREATE INDEX care_by_instant ON records (data ->> 'kind', unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry';
  CREATE INDEX bottles_by_instant ON records (unixepoch(happened_at), updated_at)
    WHERE kind = 'careEntry' AND data ->> 'ml' IS NOT NULL;
  CREATE INDEX running_care ON records (kind)
    WHERE kind = 'careEntry' AND data ->> 'end' IS NULL
      AND (data ->> 'kind' IN ('sleep', 'nap') OR data ->> 'feedType' IN ('breastL', 'breastR'));

  CREATE TABLE filed_spoken_entries (id TEXT PRIMARY KEY) WITHOUT ROWID;
`;
