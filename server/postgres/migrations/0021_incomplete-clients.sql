-- Derived from encrypted columns, which the database can't filter on.
ALTER TABLE clients ADD COLUMN incomplete boolean NOT NULL;
