-- Click-and-collect orders, their pickup codes, and the messages sent about them.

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
CREATE INDEX orders_of_site ON orders (company_id, site_id, created_at, id);
CREATE INDEX orders_at_work ON orders (company_id, coalesce(finished_at, 'infinity'), id);
CREATE INDEX orders_search ON orders USING gin (fragments(search_text)) WITH (gin_pending_list_limit = 256);
CREATE INDEX orders_changed ON orders (company_id, changed_xid, id);
CREATE TRIGGER stamp BEFORE UPDATE ON orders FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- One for each notify call: one PIN and one QR token for all its channels. They open the order only
-- while orders.notice_id names them. Nothing here or in notifications is personal.
CREATE TABLE notices (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  order_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Drawn under the order's lock, so it ranks that order's notices whatever the clocks say.
  serial bigint GENERATED ALWAYS AS IDENTITY,
  pin_mac bytea NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  misaddressed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, order_id) REFERENCES orders,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX notices_of_order ON notices (company_id, order_id, serial);

-- Codes on their way to an address that is then corrected or erased must never go live. Marking
-- them here saves keeping a copy of the address to compare with.
CREATE FUNCTION mark_misaddressed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notices SET misaddressed = true WHERE company_id = NEW.company_id AND order_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER readdressed AFTER UPDATE ON orders FOR EACH ROW
  WHEN ((OLD.customer_email, OLD.customer_phone) IS DISTINCT FROM (NEW.customer_email, NEW.customer_phone))
  EXECUTE FUNCTION mark_misaddressed();

CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  notice_id uuid NOT NULL,
  kind text NOT NULL,
  channel text NOT NULL,
  status text NOT NULL DEFAULT 'queued',
  reason text,
  at timestamptz NOT NULL,
  -- Set while a process is sending it. It lapses, in case that process dies.
  claimed_until timestamptz,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, notice_id, kind, channel),
  FOREIGN KEY (company_id, notice_id) REFERENCES notices
);
