-- Packages, their append-only events and images, and the outcomes of the actions that made them.

CREATE TABLE packages (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  module text NOT NULL,
  tracking_no text COLLATE "C" NOT NULL,
  carrier text NOT NULL,
  weight_kg double precision,
  pieces integer NOT NULL,
  status text COLLATE "C" NOT NULL,
  closed_reason text,
  recipient_employee_id uuid,
  addressee text,
  order_id uuid,
  master_id uuid,
  location_id uuid,
  size text,
  chilled boolean NOT NULL,
  damaged boolean NOT NULL,
  damage_type text,
  photo_count integer NOT NULL,
  event_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  status_at timestamptz NOT NULL,
  finished_at timestamptz,
  version integer NOT NULL,
  -- The hash of the last event, on which the next one builds.
  chain_head bytea NOT NULL,
  -- How many of its events the retention period has dealt with.
  swept_events integer NOT NULL DEFAULT 0,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, recipient_employee_id) REFERENCES employees,
  FOREIGN KEY (company_id, order_id) REFERENCES orders,
  FOREIGN KEY (company_id, master_id) REFERENCES masters,
  FOREIGN KEY (company_id, location_id) REFERENCES locations
);
-- Carriers reuse numbers. This finds every package with one, and allows one open among them.
CREATE UNIQUE INDEX packages_number
  ON packages (company_id, tracking_no, (CASE WHEN finished_at IS NOT NULL THEN id END)) NULLS NOT DISTINCT;
CREATE INDEX packages_listed ON packages (company_id, created_at, id);
CREATE INDEX packages_by_status
  ON packages (company_id, (CASE WHEN closed_reason IS NULL THEN status ELSE 'closed' END), created_at, id);
CREATE INDEX packages_by_module ON packages (company_id, module, created_at, id);
CREATE INDEX packages_by_site ON packages (company_id, site_id, created_at, id);
CREATE INDEX packages_at_work ON packages (company_id, coalesce(finished_at, 'infinity'), id);
CREATE INDEX packages_of_employee ON packages (company_id, recipient_employee_id, created_at, id)
  WHERE recipient_employee_id IS NOT NULL;
CREATE INDEX packages_of_order ON packages (company_id, order_id) WHERE order_id IS NOT NULL;
CREATE INDEX packages_of_master ON packages (company_id, master_id) WHERE master_id IS NOT NULL;
CREATE INDEX packages_addressee_search ON packages USING gin (fragments(lower(addressee)))
  WITH (fastupdate = off) WHERE addressee IS NOT NULL;
-- A job merges the pending list every minute, so that a write rarely has to.
CREATE INDEX packages_search ON packages USING gin (fragments(tracking_no));
CREATE INDEX packages_changed ON packages (company_id, changed_xid, id);
CREATE INDEX packages_unswept ON packages (company_id, finished_at)
  WHERE finished_at IS NOT NULL AND swept_events < event_count;
-- Phones need not hear that a parcel was swept.
CREATE TRIGGER stamp BEFORE UPDATE ON packages FOR EACH ROW WHEN (NEW.swept_events = OLD.swept_events)
  EXECUTE FUNCTION stamp_change();

CREATE TABLE events (
  company_id uuid NOT NULL,
  package_id uuid NOT NULL,
  seq integer NOT NULL,
  action_id uuid NOT NULL,
  type text NOT NULL,
  applied boolean NOT NULL,
  -- Null where a job erased details.
  user_id uuid,
  handed_in_by uuid,
  site_id uuid NOT NULL,
  status_before text,
  status_after text NOT NULL,
  recipient_employee_id uuid,
  from_location_id uuid,
  to_location_id uuid,
  master_id uuid,
  at timestamptz(3) NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  clock_suspect boolean NOT NULL,
  facts jsonb NOT NULL,
  -- Covers this event, the salted digests of its details, and the hash of the event before it.
  hash bytea NOT NULL,
  -- An HMAC whose key is not in the database. Only an event that bears one is sealed.
  voucher bytea NOT NULL,
  PRIMARY KEY (company_id, package_id, seq),
  FOREIGN KEY (company_id, package_id) REFERENCES packages,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, handed_in_by) REFERENCES users,
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, recipient_employee_id) REFERENCES employees,
  FOREIGN KEY (company_id, from_location_id) REFERENCES locations,
  FOREIGN KEY (company_id, to_location_id) REFERENCES locations,
  FOREIGN KEY (company_id, master_id) REFERENCES masters
);
CREATE INDEX events_of_master ON events (company_id, master_id, type) WHERE master_id IS NOT NULL;
CREATE INDEX events_of_employee ON events (company_id, recipient_employee_id) WHERE recipient_employee_id IS NOT NULL;

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON events EXECUTE FUNCTION refuse_rewrite();

-- An event's names, notes and images. Each field can be erased by itself.
CREATE TABLE event_details (
  company_id uuid NOT NULL,
  package_id uuid NOT NULL,
  seq integer NOT NULL,
  details jsonb NOT NULL,
  -- Every field's salt derives from this. Erasure trades it for the next two.
  seed bytea,
  kept_salts jsonb,
  erased_digests jsonb,
  -- The words that staff typed, in lower case and without accents, by which erasure finds a name.
  typed_words text,
  PRIMARY KEY (company_id, package_id, seq),
  FOREIGN KEY (company_id, package_id, seq) REFERENCES events
);
CREATE INDEX event_details_words ON event_details USING gin (string_to_array(typed_words, ' '))
  WHERE typed_words IS NOT NULL;
CREATE TRIGGER append_only BEFORE DELETE OR TRUNCATE ON event_details EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER erase_only BEFORE UPDATE ON event_details FOR EACH ROW WHEN (NOT OLD.details @> NEW.details)
  EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE images (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  package_id uuid NOT NULL,
  kind text NOT NULL,
  sha256 bytea NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, package_id) REFERENCES packages
);
CREATE INDEX images_of_package ON images (company_id, package_id);

-- Kept for good, since a phone may send an action again after any time. Nothing here is personal.
CREATE TABLE outcomes (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  gist text NOT NULL,
  result text NOT NULL,
  record_id uuid,
  basis integer,
  duplicate boolean NOT NULL,
  problem jsonb,
  PRIMARY KEY (company_id, id)
);

-- A second phone's id for a package or order that the first phone made.
CREATE TABLE aliases (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (company_id, id)
);
