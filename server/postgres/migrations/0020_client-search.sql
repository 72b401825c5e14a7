-- Holds every column that a name search reads, so the scan skips the wide rows.
DROP INDEX clients_org_id_search_text_id_idx;
CREATE INDEX ON clients (org_id, search_text, id) INCLUDE (discharged_on);
