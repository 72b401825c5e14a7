CREATE TABLE billing_profiles (
  id uuid NOT NULL CHECK (id = org_id),
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  legal_name text NOT NULL,
  npi text NOT NULL,
  medicaid_provider_id text NOT NULL,
  tax_id bytea NOT NULL,
  taxonomy_code text NOT NULL,
  street text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  zip text NOT NULL,
  contact_name text NOT NULL,
  phone text NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('billing_profiles');

CREATE TABLE payers (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  rounding text NOT NULL CHECK (rounding IN ('per_visit', 'daily_total', 'whole_units')),
  requires_authorization boolean NOT NULL,
  requires_evv boolean NOT NULL,
  electronic_claims boolean NOT NULL,
  payer_code text NOT NULL,
  submitter_id text NOT NULL,
  receiver_id text NOT NULL,
  PRIMARY KEY (org_id, id),
  CONSTRAINT payers_name UNIQUE (org_id, name)
);
CREATE INDEX ON payers (org_id, search_text, id);
CALL enable_organization_security('payers');

CREATE TABLE service_terms (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  payer_id uuid NOT NULL,
  service_id uuid NOT NULL,
  procedure_code text NOT NULL,
  modifiers jsonb NOT NULL,
  unit text NOT NULL CHECK (unit IN ('quarter_hour', 'hour', 'day')),
  place_of_service text NOT NULL,
  rates jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, payer_id) REFERENCES payers,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  CONSTRAINT service_terms_service UNIQUE (org_id, payer_id, service_id)
);
CALL enable_organization_security('service_terms');

CREATE TABLE authorizations (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  payer_id uuid NOT NULL,
  service_id uuid NOT NULL,
  number bytea NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  units integer NOT NULL CHECK (units > 0),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, payer_id) REFERENCES payers,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  CHECK (end_date >= start_date)
);
CREATE INDEX ON authorizations (org_id, end_date, id);
CREATE INDEX ON authorizations (org_id, client_id, end_date, id);
CALL enable_organization_security('authorizations');

CREATE TABLE billing_cycles (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  period_start date NOT NULL,
  period_end date NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'locked', 'exported')),
  total_units integer NOT NULL,
  total_cents bigint NOT NULL,
  visit_count integer NOT NULL,
  held_count integer NOT NULL,
  history bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  CHECK (period_end >= period_start)
);
CREATE INDEX ON billing_cycles (org_id, period_start, id);
CALL enable_organization_security('billing_cycles');

CREATE TABLE billing_lines (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  cycle_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  day_index integer NOT NULL,
  visit_date date NOT NULL,
  client_id uuid NOT NULL,
  service_id uuid NOT NULL,
  payer_id uuid,
  authorization_id uuid,
  service_date date NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  unit text NOT NULL,
  rounding text NOT NULL,
  units integer NOT NULL CHECK (units >= 0),
  group_size integer NOT NULL,
  rate_cents integer CHECK (rate_cents > 0),
  amount_cents integer NOT NULL CHECK (amount_cents = units * coalesce(rate_cents, 0)),
  procedure_code text,
  modifiers text NOT NULL,
  place_of_service text,
  claimable boolean NOT NULL,
  claim_cycle_id uuid,
  reversed boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, cycle_id) REFERENCES billing_cycles,
  FOREIGN KEY (org_id, claim_cycle_id) REFERENCES billing_cycles,
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, payer_id) REFERENCES payers,
  FOREIGN KEY (org_id, authorization_id) REFERENCES authorizations,
  -- No visit is billed twice.
  UNIQUE (org_id, shift_id, day_index)
);
CREATE INDEX ON billing_lines (org_id, cycle_id, service_date, id);
CREATE INDEX ON billing_lines (org_id, client_id, cycle_id);
CREATE INDEX ON billing_lines (org_id, visit_date);
CREATE INDEX ON billing_lines (org_id, authorization_id) INCLUDE (units);
CALL enable_organization_security('billing_lines');

CREATE TABLE carried_visits (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  service_date date NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, id) REFERENCES shifts
);
CALL enable_organization_security('carried_visits');

CREATE TABLE hold_releases (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  shift_id uuid NOT NULL,
  code text NOT NULL,
  reason bytea NOT NULL,
  released_by uuid NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, released_by) REFERENCES staff,
  CONSTRAINT hold_releases_code UNIQUE (org_id, shift_id, code)
);
CALL enable_organization_security('hold_releases');

CREATE TABLE billing_adjustments (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  cycle_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  client_id uuid NOT NULL,
  payer_id uuid,
  authorization_id uuid,
  service_date date NOT NULL,
  cause text NOT NULL CHECK (cause IN ('corrected', 'voided', 'group_changed', 'date_claimed')),
  billed_minutes integer NOT NULL,
  billed_units integer NOT NULL,
  billed_cents integer NOT NULL,
  current_minutes integer NOT NULL,
  current_units integer,
  unit_change integer NOT NULL,
  billed_rate jsonb,
  current_rate jsonb,
  resolved_at timestamptz(3),
  resolved_by uuid,
  resolution bytea,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, cycle_id) REFERENCES billing_cycles,
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, payer_id) REFERENCES payers,
  FOREIGN KEY (org_id, authorization_id) REFERENCES authorizations,
  FOREIGN KEY (org_id, resolved_by) REFERENCES staff
);
CREATE INDEX ON billing_adjustments (org_id, created_at, id);
CREATE INDEX ON billing_adjustments (org_id, shift_id);
CALL enable_organization_security('billing_adjustments');

CREATE TABLE billing_files (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  cycle_id uuid NOT NULL,
  payer_id uuid,
  format text NOT NULL CHECK (format IN ('csv', '837p')),
  file_name text NOT NULL,
  storage_path text NOT NULL,
  claim_count integer NOT NULL,
  claim_series integer,
  client_ids jsonb NOT NULL,
  replaced_at timestamptz(3),
  amount_cents bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, cycle_id) REFERENCES billing_cycles,
  FOREIGN KEY (org_id, payer_id) REFERENCES payers
);
CREATE INDEX ON billing_files (org_id, cycle_id);
CALL enable_organization_security('billing_files');

CREATE INDEX ON shifts (org_id, group_id) WHERE group_id IS NOT NULL;

-- Billing looks for voided logs on every approval and every read of a cycle.
CREATE INDEX ON service_logs (org_id, shift_id) WHERE voided_at IS NOT NULL;
CREATE INDEX ON service_logs (org_id, service_date) WHERE voided_at IS NOT NULL;
