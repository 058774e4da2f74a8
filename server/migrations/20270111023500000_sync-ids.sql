-- Set while a row is a new record just as a phone pushed it, so that the same sync needn't pull it.
ALTER TABLE records ADD COLUMN sync_id uuid;
