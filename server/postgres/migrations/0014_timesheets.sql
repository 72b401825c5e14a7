CREATE TABLE timesheets (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  week_start date NOT NULL,
  week_end date NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  payroll_date date,
  reviewer_id uuid,
  open_to_approvers boolean NOT NULL,
  started boolean NOT NULL,
  shift_entries jsonb NOT NULL,
  regular_minutes integer,
  overtime_minutes integer,
  leave_minutes integer,
  total_minutes integer,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'submitted', 'approved', 'rejected')),
  submitted_at timestamptz(3),
  approved_by uuid,
  approved_at timestamptz(3),
  return_reason bytea,
  history bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  FOREIGN KEY (org_id, reviewer_id) REFERENCES staff,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, approved_by) REFERENCES staff,
  UNIQUE (org_id, staff_id, week_start),
  UNIQUE (org_id, staff_id, week_end),
  CHECK (week_end - week_start BETWEEN 0 AND 6),
  CHECK (total_minutes = regular_minutes + overtime_minutes + leave_minutes)
);
CREATE INDEX ON timesheets (org_id, week_start, id);
CREATE INDEX ON timesheets (org_id, status, week_start, id);
CREATE INDEX ON timesheets (org_id, reviewer_id, week_start, id);
CREATE INDEX ON timesheets (org_id, open_to_approvers, week_start, id);
CREATE INDEX ON timesheets (org_id, payroll_date, status);
CALL enable_organization_security('timesheets');

CREATE TABLE payroll_periods (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  period_start date NOT NULL,
  period_end date NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON payroll_periods (org_id, period_start, id);
CREATE INDEX ON payroll_periods (org_id, period_end, id);
CALL enable_organization_security('payroll_periods');

CREATE TABLE timesheet_entries (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  date date NOT NULL,
  minutes integer NOT NULL CHECK (minutes BETWEEN 1 AND 1440),
  service_code text NOT NULL,
  note bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff
);
CREATE INDEX ON timesheet_entries (org_id, staff_id, date, id);
CALL enable_organization_security('timesheet_entries');

CREATE TABLE timesheet_adjustments (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  timesheet_id uuid NOT NULL,
  worked_timesheet_id uuid NOT NULL,
  regular_minutes integer NOT NULL,
  overtime_minutes integer NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, timesheet_id) REFERENCES timesheets,
  FOREIGN KEY (org_id, worked_timesheet_id) REFERENCES timesheets
);
CREATE INDEX ON timesheet_adjustments (org_id, timesheet_id);
CREATE INDEX ON timesheet_adjustments (org_id, worked_timesheet_id);
CALL enable_organization_security('timesheet_adjustments');
