CREATE TABLE services (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  code text NOT NULL,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  evv_required boolean NOT NULL,
  active boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  CONSTRAINT services_code UNIQUE (org_id, code)
);
CALL enable_organization_security('services');

CREATE TABLE sites (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  address jsonb NOT NULL,
  active boolean NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('sites');

CREATE TABLE clients (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  display_name text NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  sex text NOT NULL CHECK (sex IN ('female', 'male', 'unknown')),
  language text NOT NULL,
  program_codes jsonb NOT NULL,
  discharged_on date,
  dob bytea,
  medicaid_id bytea NOT NULL,
  diagnosis_codes bytea NOT NULL,
  addresses bytea NOT NULL,
  contacts bytea NOT NULL,
  allergies bytea NOT NULL,
  alerts bytea NOT NULL,
  communication bytea NOT NULL,
  -- Derived from encrypted columns, which the database can't filter on.
  incomplete boolean NOT NULL,
  PRIMARY KEY (org_id, id)
);
-- Holds every column that a short search reads, so the scan skips the wide rows.
CREATE INDEX ON clients (org_id, search_text, id) INCLUDE (discharged_on);
CALL enable_organization_security('clients');

CREATE TABLE caseloads (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  client_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('primary', 'support')),
  start_date date NOT NULL,
  end_date date,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  -- Ending on the day before the start cancels a caseload.
  CHECK (end_date >= start_date - 1)
);
CREATE INDEX ON caseloads (org_id, staff_id, created_at, id);
CREATE INDEX ON caseloads (org_id, client_id, created_at, id);
CREATE INDEX ON caseloads (org_id, created_at, id);
CALL enable_organization_security('caseloads');
