-- Companies, their sites and users, sign-in, and the log of admins' changes.
-- Every key starts with the company, so that no row can point into another company.

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  timezone text NOT NULL,
  -- One list of modules for each revision, oldest first. The last is in force.
  module_history jsonb NOT NULL,
  gs1_prefix text,
  recipient_mails text[] NOT NULL,
  retention_days integer
);

CREATE TABLE sites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  country text NOT NULL,
  address text,
  archived boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX sites_name ON sites (company_id, lower(name)) WHERE NOT archived;

CREATE TABLE users (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  email text CONSTRAINT users_email UNIQUE,
  phone text CONSTRAINT users_phone UNIQUE,
  active boolean NOT NULL DEFAULT true,
  archived boolean NOT NULL DEFAULT false,
  -- Name, email and phone, in lower case and without accents.
  search_text text NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  CHECK (NOT (active AND archived))
);
CREATE INDEX users_listed ON users (company_id, search_text, id) WHERE NOT archived;

-- A code that an operator printed stands beside the sent one, since asking for the form sends one.
CREATE TABLE sign_in_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('sent', 'operator')),
  code_mac bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, source),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

-- The one-use code in the deep link, which only the app that began the sign-in can trade.
CREATE TABLE sign_in_grants (
  code_hash bytea PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  challenge text NOT NULL,
  state text NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  used_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX sessions_user ON sessions (user_id);

-- In the layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE admin_log (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Null for the operator's command line and for jobs.
  user_id uuid,
  created_at timestamptz NOT NULL,
  summary text NOT NULL,
  -- What is personal stays in these two, so that erasing the subject can blank them.
  subject_id uuid,
  subject_name text,
  PRIMARY KEY (company_id, created_at, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
