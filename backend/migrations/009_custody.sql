-- Seals over events, the events that wait for one, and the marks that erasure leaves on people.

-- An event joins in its own transaction and leaves in its seal's. So one that commits late is
-- found all the same, and nothing rests on transaction ids, which a restore does not keep.
CREATE TABLE unsealed (
  company_id uuid NOT NULL,
  package_id uuid NOT NULL,
  seq integer NOT NULL,
  -- Its voucher was wrong when sealing last came to it.
  doubted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, package_id, seq)
-- Giving back the pages of an emptied table would lock writers out.
) WITH (vacuum_truncate = false);

CREATE FUNCTION await_seal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsealed (company_id, package_id, seq) SELECT company_id, package_id, seq FROM added;
  RETURN NULL;
END $$;
CREATE TRIGGER await_seal AFTER INSERT ON events REFERENCING NEW TABLE AS added EXECUTE FUNCTION await_seal();

CREATE TABLE seals (
  company_id uuid NOT NULL REFERENCES companies,
  number integer NOT NULL,
  -- The seal as it was signed.
  body jsonb NOT NULL,
  PRIMARY KEY (company_id, number)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON seals EXECUTE FUNCTION refuse_rewrite();

-- The leaves of each seal's Merkle tree. They repeat the hash, so that a proof reads one short run
-- of rows, and damage to one parcel spoils no other's proof.
CREATE TABLE seal_leaves (
  company_id uuid NOT NULL,
  seal integer NOT NULL,
  index integer NOT NULL,
  package_id uuid NOT NULL,
  seq integer NOT NULL,
  hash bytea NOT NULL,
  PRIMARY KEY (company_id, seal, index),
  UNIQUE (company_id, package_id, seq)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON seal_leaves EXECUTE FUNCTION refuse_rewrite();

ALTER TABLE orders ADD erased boolean NOT NULL DEFAULT false;
CREATE INDEX orders_unswept ON orders (company_id, finished_at) WHERE finished_at IS NOT NULL AND NOT erased;

-- The retention period runs from when its job first finds an employee deleted.
ALTER TABLE employees ADD erased boolean NOT NULL DEFAULT false, ADD found_deleted_at timestamptz;

CREATE INDEX admin_log_subject ON admin_log (company_id, subject_id);
