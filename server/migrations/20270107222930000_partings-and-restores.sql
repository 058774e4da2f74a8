-- How the user last came to be without a family, for their phones to explain.
ALTER TABLE users ADD COLUMN parting text CHECK (parting IN ('left', 'removed', 'closed'));

-- Cursors count by this id, so someone who leaves and returns pulls the family from the start.
ALTER TABLE members ADD COLUMN membership_id uuid NOT NULL DEFAULT gen_random_uuid();

-- All that stays of an account. Its phones ask here before they wipe themselves.
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);

-- The entries of the ledger on disk that this database already reflects.
CREATE TABLE ledger (name text PRIMARY KEY);

-- One row, which changes with each restore from backup.
CREATE TABLE epoch (id uuid NOT NULL);
INSERT INTO epoch VALUES (gen_random_uuid());
GRANT SELECT ON epoch TO pg_database_owner;

ALTER TABLE records ADD COLUMN epoch_id uuid, ADD COLUMN inherited_at timestamptz;
