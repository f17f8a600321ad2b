-- What employees are still to be told about their parcels. A row goes once its mail is sent.

CREATE TABLE recipient_news (
  company_id uuid NOT NULL,
  package_id uuid NOT NULL,
  kind text NOT NULL,
  employee_id uuid NOT NULL,
  -- The clerk, whose run is waited out.
  user_id uuid NOT NULL,
  -- By the server's clock. A reminder's lies ahead.
  at timestamptz NOT NULL,
  -- Set by the process that is sending it. Until then, no other does.
  claimed_until timestamptz,
  PRIMARY KEY (company_id, package_id, kind),
  FOREIGN KEY (company_id, package_id) REFERENCES packages ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CREATE INDEX recipient_news_due ON recipient_news (at);
CREATE INDEX recipient_news_of_employee ON recipient_news (company_id, employee_id);
