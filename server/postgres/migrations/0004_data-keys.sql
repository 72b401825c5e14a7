CREATE TABLE data_keys (
  id uuid PRIMARY KEY,
  created_at timestamptz(3) NOT NULL,
  key_id text NOT NULL UNIQUE
);

CREATE TABLE organization_ids (
  id uuid PRIMARY KEY REFERENCES organizations,
  created_at timestamptz(3) NOT NULL
);
