CREATE TABLE documents (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  client_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('upload', 'generated')),
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  storage_path text NOT NULL,
  rendition_path text,
  pages integer CHECK (pages >= 0),
  pending_page_count integer NOT NULL CHECK (pending_page_count >= 0),
  text_status text NOT NULL
    CHECK (text_status IN ('reading', 'ready', 'unreadable')),
  text_problem text
    CHECK (text_problem IN ('locked', 'damaged', 'too_complex', 'partial', 'no_text')),
  document_date date NOT NULL,
  uploaded_by uuid,
  uploaded_at timestamptz(3) NOT NULL,
  restricted boolean NOT NULL,
  replaced boolean NOT NULL,
  voided_at timestamptz(3),
  voided_by uuid,
  void_reason bytea,
  file_name bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients,
  FOREIGN KEY (org_id, uploaded_by) REFERENCES staff,
  FOREIGN KEY (org_id, voided_by) REFERENCES staff
);
CREATE INDEX ON documents (org_id, client_id, uploaded_at, id);
CALL enable_organization_security('documents');

CREATE TABLE document_pages (
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  document_id uuid NOT NULL,
  page integer NOT NULL CHECK (page >= 1),
  status text NOT NULL CHECK (status IN ('pending', 'read', 'empty', 'failed')),
  rotation integer NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
  text bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, document_id) REFERENCES documents,
  CONSTRAINT document_pages_page UNIQUE (org_id, document_id, page)
);
CALL enable_organization_security('document_pages');

CREATE TABLE pending_files (
  id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL enable_organization_security('pending_files');
