-- Employees and storage locations, and two helpers for every table that phones hold or search.

-- Marks a row with the transaction that changed it. Unlike a sequence or a time, this lets the
-- change feed find a row that commits late.
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_xid := pg_current_xact_id();
  RETURN NEW;
END $$;

-- Every run of up to four characters in a text. Indexed, this finds any part of a number or name.
-- Trigrams would do the same, but there are only a thousand made of digits, so each is too common.
CREATE FUNCTION fragments(whole text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  parts text[] := '{}';
BEGIN
  FOR start IN 1 .. length(whole) LOOP
    parts[start] := substr(whole, start, 4);
  END LOOP;
  RETURN array_to_tsvector(parts);
END $$;

CREATE TABLE employees (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  department text NOT NULL,
  desk text NOT NULL,
  email text,
  staff_no text,
  active boolean NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  -- Name and department, in lower case and without accents.
  search_text text NOT NULL,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX employees_staff_no ON employees (company_id, staff_no) WHERE NOT archived;
CREATE INDEX employees_listed ON employees (company_id, search_text, id) WHERE NOT archived;
CREATE INDEX employees_inactive ON employees (company_id, archived, search_text, id) WHERE NOT active;
CREATE INDEX employees_email ON employees (company_id, email) WHERE NOT archived;
CREATE INDEX employees_search ON employees USING gin (fragments(search_text));
CREATE INDEX employees_changed ON employees (company_id, changed_xid, id);
CREATE TRIGGER stamp BEFORE UPDATE ON employees FOR EACH ROW EXECUTE FUNCTION stamp_change();

CREATE TABLE locations (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  zone text NOT NULL,
  shelf text NOT NULL,
  bin text NOT NULL,
  size text NOT NULL,
  chilled boolean NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CREATE UNIQUE INDEX locations_name ON locations (company_id, site_id, lower(zone), lower(shelf), lower(bin))
  WHERE NOT archived;
CREATE INDEX locations_changed ON locations (company_id, changed_xid, id);
CREATE TRIGGER stamp BEFORE UPDATE ON locations FOR EACH ROW EXECUTE FUNCTION stamp_change();
