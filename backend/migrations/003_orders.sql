-- Click-and-collect orders.

CREATE TABLE orders (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  order_no text NOT NULL,
  customer_name text NOT NULL,
  customer_email text,
  customer_phone text,
  status text NOT NULL,
  notice_id uuid,
  pin_expires_at timestamptz,
  failed_attempts integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  finished_at timestamptz,
  version integer NOT NULL,
  -- Number, name and contacts, in lower case and without accents.
  search_text text NOT NULL,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites
);
-- Finds every order with a number, and allows one open order among them.
CREATE UNIQUE INDEX orders_number ON orders (company_id, order_no, (CASE WHEN finished_at IS NOT NULL THEN id END))
  NULLS NOT DISTINCT;
CREATE INDEX orders_listed ON orders (company_id, created_at, id);
CREATE INDEX orders_by_status ON orders (company_id, status, created_at, id);
CREATE INDEX orders_at_work ON orders (company_id, coalesce(finished_at, 'infinity'), id);
CREATE INDEX orders_search ON orders USING gin (fragments(search_text)) WITH (gin_pending_list_limit = 256);
CREATE INDEX orders_changed ON orders (company_id, changed_xid, id);
CREATE TRIGGER stamp BEFORE UPDATE ON orders FOR EACH ROW EXECUTE FUNCTION stamp_change();
