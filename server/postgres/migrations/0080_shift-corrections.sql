ALTER TABLE shifts
  ADD COLUMN corrections bytea NOT NULL,
  ADD COLUMN has_pending_correction boolean NOT NULL,
  ADD COLUMN reason_code text;

-- Each serves one alternative of the visit exceptions query.
CREATE INDEX ON shifts (org_id, status, confirmed_at);
CREATE INDEX ON shifts (org_id, has_pending_correction);
