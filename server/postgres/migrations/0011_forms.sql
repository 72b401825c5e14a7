CREATE TABLE form_templates (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  english_sort_text text COLLATE "C" NOT NULL,
  spanish_sort_text text COLLATE "C" NOT NULL,
  language text NOT NULL,
  active boolean NOT NULL,
  fields jsonb NOT NULL,
  translations jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON form_templates (org_id, english_sort_text, id);
CREATE INDEX ON form_templates (org_id, spanish_sort_text, id);
CALL enable_organization_security('form_templates');

CREATE TABLE forms (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  template_id uuid NOT NULL,
  client_id uuid NOT NULL,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'completed')),
  ai_generated boolean NOT NULL,
  submitted_at timestamptz(3),
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason bytea,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  language text NOT NULL,
  fields jsonb NOT NULL,
  translations jsonb NOT NULL,
  history bytea NOT NULL,
  "values" bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, template_id) REFERENCES form_templates,
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, author_id) REFERENCES staff,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff,
  CHECK ((status = 'draft') = (submitted_at IS NULL))
);
CREATE INDEX ON forms (org_id, created_at, id);
CREATE INDEX ON forms (org_id, client_id, created_at, id);
CREATE INDEX ON forms (org_id, template_id, created_at, id);
CREATE INDEX ON forms (org_id, author_id, status);
CALL enable_organization_security('forms');
