-- One-use links to CSV exports. A browser saves a download straight to disk only from a plain link,
-- which cannot carry the session's token. A user's new link replaces their last, so none pile up.

CREATE TABLE export_links (
  company_id uuid NOT NULL,
  user_id uuid PRIMARY KEY,
  ticket_hash bytea NOT NULL UNIQUE,
  register text NOT NULL,
  filters jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
