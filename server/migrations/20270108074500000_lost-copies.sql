-- Copies from crossed edits that a restore lost, as the ledger describes them.
CREATE TABLE lost_copies (
  keeper_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  copy jsonb NOT NULL
);
CREATE INDEX ON lost_copies (keeper_id);
