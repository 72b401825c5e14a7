CREATE TABLE ai_queries (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  language text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('answer', 'passages', 'not_found')),
  source_ids jsonb NOT NULL,
  unread_documents jsonb NOT NULL,
  question bytea NOT NULL,
  answer bytea NOT NULL,
  citations bytea NOT NULL,
  unsupported_details bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff
);
CREATE INDEX ON ai_queries (org_id, staff_id, client_id, created_at, id);
CALL enable_organization_security('ai_queries');

CREATE TABLE ai_generations (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  record_id uuid NOT NULL,
  client_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  language text NOT NULL,
  prompt bytea NOT NULL,
  unsupported_details bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, staff_id) REFERENCES staff,
  CONSTRAINT ai_generations_record UNIQUE (org_id, record_id)
);
CALL enable_organization_security('ai_generations');
