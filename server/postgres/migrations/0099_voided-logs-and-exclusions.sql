-- Billing looks for voided logs on every approval and every read of a cycle.
CREATE INDEX ON service_logs (org_id, shift_id) WHERE voided_at IS NOT NULL;
CREATE INDEX ON service_logs (org_id, service_date) WHERE voided_at IS NOT NULL;

ALTER TABLE mails ADD COLUMN excluded_staff_ids jsonb NOT NULL DEFAULT '[]';
ALTER TABLE tasks ADD COLUMN excluded_staff_ids jsonb NOT NULL DEFAULT '[]';
