-- Crossdock master shipments. A shipped master's manifest is its cartons' "shipped" events.

CREATE TABLE masters (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  reference text NOT NULL,
  status text NOT NULL,
  child_count integer NOT NULL,
  weight_kg double precision NOT NULL,
  unweighed_count integer NOT NULL,
  short_count integer NOT NULL,
  extra_count integer NOT NULL,
  next_carrier text,
  destination text,
  destination_site_id uuid,
  sscc text,
  label_url text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  shipped_at timestamptz,
  arrived_at timestamptz,
  finished_at timestamptz,
  version integer NOT NULL,
  search_text text NOT NULL,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, reference),
  UNIQUE (company_id, sscc),
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, destination_site_id) REFERENCES sites
);
CREATE INDEX masters_listed ON masters (company_id, created_at, id);
CREATE INDEX masters_by_status ON masters (company_id, status, created_at, id);
CREATE INDEX masters_by_site ON masters (company_id, site_id, created_at, id);
CREATE INDEX masters_at_work ON masters (company_id, coalesce(finished_at, 'infinity'), id);
CREATE INDEX masters_search ON masters USING gin (fragments(search_text)) WITH (gin_pending_list_limit = 256);
CREATE INDEX masters_changed ON masters (company_id, changed_xid, id);
CREATE TRIGGER stamp BEFORE UPDATE ON masters FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- The sender as it was when a master shipped, so that a reprint matches the label on the pallet.
CREATE TABLE consignors (
  company_id uuid NOT NULL,
  master_id uuid NOT NULL,
  address text NOT NULL,
  country text NOT NULL,
  timezone text NOT NULL,
  PRIMARY KEY (company_id, master_id),
  FOREIGN KEY (company_id, master_id) REFERENCES masters
);

CREATE TABLE sscc_serials (
  company_id uuid PRIMARY KEY REFERENCES companies,
  last_serial integer NOT NULL
);
