CREATE TABLE goals (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  measure text NOT NULL CHECK (measure IN ('done', 'prompting', 'count', 'minutes')),
  target integer NOT NULL CHECK (target > 0),
  active boolean NOT NULL,
  outcome bytea NOT NULL,
  instructions bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients
);
CREATE INDEX ON goals (org_id, created_at, id);
CREATE INDEX ON goals (org_id, client_id, created_at, id);
CALL enable_organization_security('goals');

CREATE TABLE behaviors (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  active boolean NOT NULL,
  name bytea NOT NULL,
  instructions bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients
);
CREATE INDEX ON behaviors (org_id, created_at, id);
CREATE INDEX ON behaviors (org_id, client_id, created_at, id);
CALL enable_organization_security('behaviors');

CREATE TABLE observations (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  shift_id uuid,
  goal_id uuid,
  behavior_id uuid,
  kind text NOT NULL CHECK (kind IN ('goal', 'behavior', 'mood')),
  at timestamptz(3) NOT NULL,
  date date NOT NULL,
  hour integer NOT NULL CHECK (hour BETWEEN 0 AND 23),
  value integer NOT NULL CHECK (value >= 0),
  duration_minutes integer CHECK (duration_minutes > 0),
  voided boolean NOT NULL,
  antecedent bytea,
  intervention bytea,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, shift_id) REFERENCES shifts,
  FOREIGN KEY (org_id, goal_id) REFERENCES goals,
  FOREIGN KEY (org_id, behavior_id) REFERENCES behaviors,
  CHECK ((kind = 'goal') = (goal_id IS NOT NULL)),
  CHECK ((kind = 'behavior') = (behavior_id IS NOT NULL))
);
CREATE INDEX ON observations (org_id, client_id, kind, date);
CREATE INDEX ON observations (org_id, shift_id);
CREATE INDEX ON observations (org_id, staff_id, date);
CALL enable_organization_security('observations');
