CREATE TABLE incidents (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  reporter_id uuid NOT NULL,
  severity text CHECK (severity IN ('low', 'medium', 'high', 'critical')),
  occurred_at timestamptz(3),
  discovered_at timestamptz(3),
  service_date date NOT NULL,
  ai_generated boolean NOT NULL,
  reviewers jsonb NOT NULL,
  excluded_staff_ids jsonb NOT NULL,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'reviewed', 'closed')),
  submitted_at timestamptz(3),
  approved_by uuid,
  approved_at timestamptz(3),
  return_reason bytea,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason bytea,
  history bytea NOT NULL,
  type bytea,
  location bytea NOT NULL,
  involved_staff bytea NOT NULL,
  people_involved bytea NOT NULL,
  injuries bytea NOT NULL,
  notifications bytea NOT NULL,
  reports bytea NOT NULL,
  narrative bytea NOT NULL,
  follow_up bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, reporter_id) REFERENCES staff,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, approved_by) REFERENCES staff,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff,
  CHECK (status = 'draft' OR num_nulls(type, severity, occurred_at) = 0)
);
CREATE INDEX ON incidents (org_id, service_date, id);
CREATE INDEX ON incidents (org_id, created_at, id);
CREATE INDEX ON incidents (org_id, submitted_at, id);
CREATE INDEX ON incidents (org_id, reporter_id, service_date, id);
CREATE INDEX ON incidents (org_id, reporter_id, created_at, id);
CREATE INDEX ON incidents (org_id, reporter_id, submitted_at, id);
CREATE INDEX ON incidents (org_id, client_id, service_date, id);
CREATE INDEX ON incidents (org_id, client_id, created_at, id);
CREATE INDEX ON incidents (org_id, client_id, submitted_at, id);
CREATE INDEX ON incidents (org_id, status, client_id);
CREATE INDEX ON incidents (org_id, author_id, status);
CALL enable_organization_security('incidents');

CREATE TABLE deadline_rules (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  name text NOT NULL,
  types jsonb NOT NULL,
  severities jsonb NOT NULL,
  counts_from text NOT NULL CHECK (counts_from IN ('discovery', 'occurrence')),
  hours integer CHECK (hours >= 0),
  next_workday_time text,
  PRIMARY KEY (org_id, id),
  CHECK (num_nonnulls(hours, next_workday_time) > 0)
);
CALL enable_organization_security('deadline_rules');
