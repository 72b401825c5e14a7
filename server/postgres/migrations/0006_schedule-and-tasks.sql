CREATE TABLE assignment_periods (
  LIKE assignments INCLUDING ALL,
  assignment_id uuid NOT NULL,
  FOREIGN KEY (org_id, assignment_id) REFERENCES assignments,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, site_id) REFERENCES sites
);
CREATE INDEX ON assignment_periods (org_id, assignment_id, last_date);
CALL enable_organization_security('assignment_periods');

CREATE TABLE assignment_exceptions (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  assignment_id uuid NOT NULL,
  rule_date date NOT NULL,
  occurrence_start timestamptz(3) NOT NULL,
  cancelled boolean NOT NULL,
  staff_id uuid,
  client_ids jsonb NOT NULL,
  client_count integer NOT NULL,
  service_id uuid,
  site_id uuid,
  picture text,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3) NOT NULL,
  title bytea,
  note bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, assignment_id) REFERENCES assignments,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  FOREIGN KEY (org_id, site_id) REFERENCES sites,
  UNIQUE (org_id, assignment_id, rule_date),
  CHECK ("end" > start)
);
CREATE INDEX ON assignment_exceptions (org_id, start);
CREATE INDEX ON assignment_exceptions (org_id, rule_date);
CALL enable_organization_security('assignment_exceptions');

CREATE INDEX ON shifts (org_id, assignment_id, occurrence_start)
  WHERE assignment_id IS NOT NULL;

CREATE TABLE absences (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  group_id uuid NOT NULL,
  client_id uuid NOT NULL,
  marked_by uuid NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, marked_by) REFERENCES staff,
  UNIQUE (org_id, group_id, client_id)
);
CALL enable_organization_security('absences');

CREATE TABLE tasks (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  created_by uuid NOT NULL,
  assignee_id uuid NOT NULL,
  client_id uuid,
  incident_id uuid,
  due_at timestamptz(3),
  status text NOT NULL CHECK (status IN ('open', 'done')),
  completed_at timestamptz(3),
  title bytea NOT NULL,
  note bytea NOT NULL,
  excluded_staff_ids jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES staff,
  FOREIGN KEY (org_id, assignee_id) REFERENCES staff,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX ON tasks (org_id, due_at, id);
CREATE INDEX ON tasks (org_id, status, due_at, id);
CREATE INDEX ON tasks (org_id, status, completed_at, id);
CREATE INDEX ON tasks (org_id, assignee_id, status, due_at, id);
CREATE INDEX ON tasks (org_id, created_by, status);
CREATE INDEX ON tasks (org_id, client_id, status);
CREATE INDEX ON tasks (org_id, incident_id) WHERE incident_id IS NOT NULL;
CALL enable_organization_security('tasks');
