CREATE TABLE aggregator_accounts (
  id uuid NOT NULL CHECK (id = org_id),
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  settings bytea NOT NULL,
  credentials bytea NOT NULL,
  last_sequence_id bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('aggregator_accounts');

CREATE TABLE aggregator_people (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  account_key text NOT NULL,
  record bytea NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('aggregator_people');

CREATE TABLE transfer_batches (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  attempt_index integer NOT NULL CHECK (attempt_index >= 0),
  log_count integer NOT NULL CHECK (log_count > 0),
  step_index integer NOT NULL,
  started_at timestamptz(3),
  call_started_at timestamptz(3),
  account_key text,
  items bytea NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('transfer_batches');

ALTER TABLE service_logs
  ADD FOREIGN KEY (org_id, evv_batch_id) REFERENCES transfer_batches;
CREATE INDEX ON service_logs (org_id, evv_batch_id)
  WHERE evv_batch_id IS NOT NULL;

-- The verified share counts visits in these two, without reading the rows.
CREATE INDEX ON shifts (org_id, service_date, service_id) WHERE minutes > 0;
CREATE INDEX shifts_edited ON shifts (org_id, service_date, service_id)
  WHERE minutes > 0 AND (manual OR clock_out_lat IS NULL
    OR adjusted_clock_in_at IS NOT NULL OR adjusted_clock_out_at IS NOT NULL);
