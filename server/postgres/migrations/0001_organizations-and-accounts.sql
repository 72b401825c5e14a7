-- An unset setting reads as '' on a reused connection, hence the nullif.
CREATE FUNCTION get_current_org_id() RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('app.org_id', true), '')::uuid
$$;

-- Limits a table to the transaction's organization, for the table's owner too.
CREATE PROCEDURE enable_organization_security(target_table regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target_table);
  EXECUTE format('ALTER TABLE %s FORCE ROW LEVEL SECURITY', target_table);
  EXECUTE format(
    'CREATE POLICY own_organization ON %s USING (org_id = (SELECT get_current_org_id()))',
    target_table
  );
END $$;

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  created_at timestamptz(3) NOT NULL,
  email text NOT NULL CONSTRAINT accounts_email UNIQUE,
  password_hash text NOT NULL,
  org_ids jsonb NOT NULL
);

CREATE TABLE sign_in_attempts (
  id uuid PRIMARY KEY,
  created_at timestamptz(3) NOT NULL,
  email_hash text NOT NULL
);
CREATE INDEX ON sign_in_attempts (email_hash);
CREATE INDEX ON sign_in_attempts (created_at);

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL CHECK (org_id = id),
  created_at timestamptz(3) NOT NULL,
  name text NOT NULL,
  timezone text NOT NULL,
  evv_enabled boolean NOT NULL,
  aggregator_state_code text NOT NULL,
  default_language text NOT NULL,
  week_start_day integer NOT NULL CHECK (week_start_day BETWEEN 0 AND 6),
  idle_lock_minutes integer NOT NULL CHECK (idle_lock_minutes > 0),
  sign_in_code_required boolean NOT NULL,
  role_permissions jsonb NOT NULL,
  access_version text
);
CALL enable_organization_security('organizations');

CREATE TABLE staff (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  account_id uuid REFERENCES accounts,
  display_name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('dsp', 'case_manager', 'admin', 'signer')),
  granted_permissions jsonb NOT NULL,
  revoked_permissions jsonb NOT NULL,
  language text NOT NULL,
  active boolean NOT NULL,
  invited_at timestamptz(3),
  first_name text NOT NULL,
  last_name text NOT NULL,
  dob bytea,
  state_worker_id bytea NOT NULL,
  payroll_id text NOT NULL,
  approver_id uuid,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES staff,
  CONSTRAINT staff_email UNIQUE (org_id, email),
  UNIQUE (org_id, account_id)
);
CREATE INDEX ON staff (org_id, search_text, id);
CALL enable_organization_security('staff');

CREATE TABLE sessions (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  generation integer NOT NULL,
  refreshed_at timestamptz(3) NOT NULL,
  code_verified boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff
);
CREATE INDEX ON sessions (staff_id);
CALL enable_organization_security('sessions');

CREATE TABLE link_tokens (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  purpose text NOT NULL,
  subject_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON link_tokens (subject_id);
CALL enable_organization_security('link_tokens');

CREATE TABLE receipts (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid NOT NULL,
  key text NOT NULL,
  record_id uuid,
  CONSTRAINT receipts_key PRIMARY KEY (org_id, staff_id, key),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff
);
CALL enable_organization_security('receipts');

CREATE TABLE mails (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  template text NOT NULL,
  data jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed', 'cancelled')),
  attempt_count integer NOT NULL,
  last_attempt_at timestamptz(3),
  recipient bytea,
  last_error bytea,
  excluded_staff_ids jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON mails (org_id, status, created_at DESC, id DESC);
CALL enable_organization_security('mails');

CREATE TABLE audit_entries (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  staff_id uuid,
  action text NOT NULL,
  record_id uuid,
  client_id uuid,
  fields jsonb NOT NULL,
  details jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, staff_id) REFERENCES staff
);
CREATE INDEX ON audit_entries (org_id, created_at, id);
CREATE INDEX ON audit_entries (org_id, staff_id, created_at, id);
CREATE INDEX ON audit_entries (org_id, client_id, created_at, id);
CREATE INDEX ON audit_entries (org_id, action, created_at, id);
CALL enable_organization_security('audit_entries');

CREATE FUNCTION refuse_audit_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only';
END $$;

CREATE TRIGGER append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
