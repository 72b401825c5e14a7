CREATE TABLE assignments (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid,
  client_ids jsonb NOT NULL,
  client_count integer NOT NULL,
  service_id uuid,
  site_id uuid,
  picture text,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3) NOT NULL,
  recurrence text,
  first_date date,
  last_date date,
  title bytea,
  note bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  CHECK ("end" > start),
  CHECK (last_date >= first_date),
  CHECK (staff_id IS NOT NULL OR service_id IS NULL)
);
CREATE INDEX ON assignments (org_id, start, id);
CREATE INDEX ON assignments (org_id, staff_id, start, id);
CREATE INDEX ON assignments (org_id, last_date) WHERE recurrence IS NOT NULL;
CREATE INDEX ON assignments (org_id, staff_id, last_date) WHERE recurrence IS NOT NULL;
CALL enable_organization_security('assignments');

CREATE TABLE shifts (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  client_id uuid NOT NULL,
  service_id uuid NOT NULL,
  assignment_id uuid,
  occurrence_start timestamptz(3),
  group_id uuid,
  site_id uuid,
  clock_in_at timestamptz(3) NOT NULL,
  clock_in_lat bytea,
  clock_in_lng bytea,
  clock_in_accuracy_m float8,
  clock_in_distance_m integer,
  clock_out_at timestamptz(3),
  clock_out_lat bytea,
  clock_out_lng bytea,
  clock_out_accuracy_m float8,
  clock_out_distance_m integer,
  adjusted_clock_in_at timestamptz(3),
  adjusted_clock_out_at timestamptz(3),
  effective_start timestamptz(3) NOT NULL,
  effective_end timestamptz(3),
  service_date date NOT NULL,
  minutes integer NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'ended', 'flagged')),
  flags bytea NOT NULL,
  offline boolean NOT NULL,
  manual boolean NOT NULL,
  entered_by uuid,
  confirmed_at timestamptz(3),
  confirmed_by uuid,
  log_id uuid,
  log_status text NOT NULL CHECK (log_status IN ('none', 'draft', 'submitted', 'approved')),
  planned_start timestamptz(3),
  planned_end timestamptz(3),
  corrections bytea NOT NULL,
  has_pending_correction boolean NOT NULL,
  reason_code text,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, assignment_id) REFERENCES assignments,
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  FOREIGN KEY (org_id, entered_by) REFERENCES staff,
  FOREIGN KEY (org_id, confirmed_by) REFERENCES staff,
  CHECK (effective_end >= effective_start)
);
CREATE INDEX ON shifts (org_id, effective_start, id);
CREATE INDEX ON shifts (org_id, staff_id, effective_start, id);
CREATE INDEX ON shifts (org_id, client_id, effective_start, id);
CREATE INDEX ON shifts (org_id, staff_id, effective_end);
CREATE INDEX ON shifts (org_id, client_id, effective_end);
CREATE INDEX ON shifts (org_id, log_status, effective_start, id);
-- Each of these two serves one alternative of the visit exceptions query.
CREATE INDEX ON shifts (org_id, status, confirmed_at);
CREATE INDEX ON shifts (org_id, has_pending_correction);
-- A client implies their organization. Unless told so, the planner expects too few rows.
CREATE STATISTICS shifts_owners (dependencies) ON org_id, client_id, staff_id FROM shifts;
CALL enable_organization_security('shifts');

CREATE TABLE location_pings (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  shift_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  lat bytea NOT NULL,
  lng bytea NOT NULL,
  accuracy_m float8 NOT NULL,
  mocked boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  UNIQUE (org_id, shift_id, at)
);
CALL enable_organization_security('location_pings');

CREATE TABLE shift_activities (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  shift_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  type text NOT NULL,
  note bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts
);
CREATE INDEX ON shift_activities (org_id, shift_id, at, id);
CALL enable_organization_security('shift_activities');

CREATE TABLE service_logs (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  shift_id uuid NOT NULL,
  client_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  service_id uuid NOT NULL,
  service_date date NOT NULL,
  units integer NOT NULL CHECK (units >= 0),
  flagged boolean NOT NULL,
  ai_generated boolean NOT NULL,
  evv_status text NOT NULL
    CHECK (evv_status IN ('not_sent', 'queued', 'sent', 'accepted', 'rejected')),
  evv_notice text,
  evv_batch_id uuid,
  evv_stale boolean NOT NULL,
  evv_account_key text,
  evv_remote_state bytea,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved')),
  submitted_at timestamptz(3),
  approved_by uuid,
  approved_at timestamptz(3),
  return_reason bytea,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason bytea,
  history bytea NOT NULL,
  evv_attempts bytea NOT NULL,
  narrative bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, approved_by) REFERENCES staff,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff
);
CREATE UNIQUE INDEX service_logs_shift ON service_logs (org_id, shift_id)
  WHERE voided_at IS NULL;

CREATE INDEX ON service_logs (org_id, service_date, id);
CREATE INDEX ON service_logs (org_id, created_at, id);
CREATE INDEX ON service_logs (org_id, submitted_at, id);
CREATE INDEX ON service_logs (org_id, staff_id, service_date, id);
CREATE INDEX ON service_logs (org_id, staff_id, created_at, id);
CREATE INDEX ON service_logs (org_id, staff_id, submitted_at, id);
-- The included columns let a case manager's list test its scope in the index.
CREATE INDEX ON service_logs (org_id, client_id, service_date, id)
  INCLUDE (submitted_at, author_id);
CREATE INDEX ON service_logs (org_id, client_id, created_at, id)
  INCLUDE (submitted_at, author_id);
CREATE INDEX ON service_logs (org_id, client_id, submitted_at, id)
  INCLUDE (author_id);
CREATE INDEX ON service_logs (org_id, client_id, staff_id, service_date, id)
  INCLUDE (created_at, submitted_at, author_id);
CREATE INDEX ON service_logs (org_id, status, service_date, id);
CREATE INDEX ON service_logs (org_id, status, client_id);
CREATE INDEX ON service_logs (org_id, author_id, status);
CREATE INDEX ON service_logs (org_id, evv_status, client_id);
CREATE STATISTICS service_logs_owners (dependencies) ON org_id, client_id, staff_id FROM service_logs;
CALL enable_organization_security('service_logs');
