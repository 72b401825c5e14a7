CREATE TABLE staff_times (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  assignment_id uuid NOT NULL,
  occurrence_start timestamptz(3) NOT NULL,
  service_id uuid NOT NULL,
  clock_in_at timestamptz(3) NOT NULL,
  clock_in_distance_m integer,
  clock_out_at timestamptz(3),
  clock_out_distance_m integer,
  corrections bytea NOT NULL,
  effective_start timestamptz(3) NOT NULL,
  effective_end timestamptz(3) NOT NULL,
  running boolean NOT NULL,
  manual boolean NOT NULL,
  unconfirmed boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, assignment_id) REFERENCES assignments,
  FOREIGN KEY (org_id, service_id) REFERENCES services,
  UNIQUE (org_id, assignment_id, occurrence_start, staff_id),
  CHECK (effective_end >= effective_start)
);
CREATE INDEX ON staff_times (org_id, staff_id, effective_end);
CALL enable_organization_security('staff_times');
