-- Actions that lost a version conflict and that no person has dealt with yet. The events stay for good.

CREATE TABLE open_conflicts (
  company_id uuid NOT NULL,
  -- The action's id.
  id uuid NOT NULL,
  package_id uuid NOT NULL,
  site_id uuid NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, package_id) REFERENCES packages
);
CREATE INDEX open_conflicts_listed ON open_conflicts (company_id, created_at, id);
CREATE INDEX open_conflicts_of_site ON open_conflicts (company_id, site_id, created_at, id);

-- An order's lost action is an event on each of its packages, and one conflict.
CREATE FUNCTION open_conflict() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO open_conflicts (company_id, id, package_id, site_id, user_id, created_at)
  VALUES (NEW.company_id, NEW.action_id, NEW.package_id, NEW.site_id, NEW.user_id, NEW.recorded_at)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER open_conflict AFTER INSERT ON events
  FOR EACH ROW WHEN (NOT NEW.applied) EXECUTE FUNCTION open_conflict();
