CREATE TABLE case_notes (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('case_note', 'progress_summary')),
  service_date date NOT NULL,
  language text NOT NULL,
  ai_generated boolean NOT NULL,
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
  body bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, approved_by) REFERENCES staff,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff
);
CREATE INDEX ON case_notes (org_id, service_date, id);
CREATE INDEX ON case_notes (org_id, created_at, id);
CREATE INDEX ON case_notes (org_id, submitted_at, id);
CREATE INDEX ON case_notes (org_id, author_id, service_date, id);
CREATE INDEX ON case_notes (org_id, author_id, created_at, id);
CREATE INDEX ON case_notes (org_id, author_id, submitted_at, id);
CREATE INDEX ON case_notes (org_id, client_id, service_date, id);
CREATE INDEX ON case_notes (org_id, client_id, created_at, id);
CREATE INDEX ON case_notes (org_id, client_id, submitted_at, id);
CREATE INDEX ON case_notes (org_id, client_id, author_id, service_date, id);
CREATE INDEX ON case_notes (org_id, status, service_date, id);
CREATE INDEX ON case_notes (org_id, status, client_id);
CREATE INDEX ON case_notes (org_id, author_id, status);
CALL enable_organization_security('case_notes');
