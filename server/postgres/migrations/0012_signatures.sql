CREATE TABLE workflows (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  form_instance_id uuid NOT NULL,
  client_id uuid NOT NULL,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'completed', 'voided')),
  in_order boolean NOT NULL,
  expires_on date,
  renews_id uuid,
  renewed_at timestamptz(3),
  submitted_at timestamptz(3),
  completed_at timestamptz(3),
  document_id uuid,
  content_hash text,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason bytea,
  name bytea NOT NULL,
  history bytea NOT NULL,
  frozen_form bytea,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, form_instance_id) REFERENCES forms,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, renews_id) REFERENCES workflows,
  FOREIGN KEY (org_id, document_id) REFERENCES documents,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff,
  CHECK ((status = 'draft') = (frozen_form IS NULL)),
  CHECK ((status = 'voided') = (voided_at IS NOT NULL)),
  CHECK ((completed_at IS NULL) = (document_id IS NULL))
);
CREATE INDEX ON workflows (org_id, created_at, id);
CREATE INDEX ON workflows (org_id, client_id, created_at, id);
CREATE INDEX ON workflows (org_id, status, created_at, id);
CREATE INDEX ON workflows (org_id, expires_on, id);
CREATE INDEX ON workflows (org_id, form_instance_id);
CREATE INDEX ON workflows (org_id, renews_id);
CALL enable_organization_security('workflows');

CREATE TABLE signers (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  workflow_id uuid NOT NULL,
  position integer NOT NULL CHECK (position >= 0),
  user_id uuid,
  language text NOT NULL,
  in_person boolean NOT NULL,
  answers_fields boolean NOT NULL,
  status text NOT NULL
    CHECK (status IN ('waiting', 'sent', 'opened', 'signed', 'declined')),
  mail_id uuid,
  host_id uuid,
  sent_at timestamptz(3),
  opened_at timestamptz(3),
  signed_at timestamptz(3),
  declined_at timestamptz(3),
  voided_at timestamptz(3),
  method text CHECK (method IN ('link', 'in_person', 'account')),
  image_path text,
  name bytea NOT NULL,
  email bytea NOT NULL,
  ip_address bytea,
  decline_reason bytea,
  signed_content bytea,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, workflow_id) REFERENCES workflows,
  FOREIGN KEY (org_id, user_id) REFERENCES staff,
  FOREIGN KEY (org_id, host_id) REFERENCES staff,
  CONSTRAINT signers_position UNIQUE (org_id, workflow_id, position),
  CHECK ((status = 'signed') = (signed_content IS NOT NULL))
);
CREATE INDEX ON signers (org_id, user_id, sent_at, id);
CREATE INDEX ON signers (org_id, status, voided_at);
CALL enable_organization_security('signers');
