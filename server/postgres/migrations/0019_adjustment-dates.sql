ALTER TABLE billing_adjustments
  ADD COLUMN billed_units_by_date jsonb,
  ADD COLUMN current_units_by_date jsonb,
  ALTER COLUMN billed_cents DROP NOT NULL;
