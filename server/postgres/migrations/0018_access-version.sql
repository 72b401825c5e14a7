-- Gives an organization a new access_version whenever something that decides its
-- members' access changes, so that a read can check their access with one lookup.
CREATE FUNCTION renew_access_version() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_org_id uuid := coalesce(NEW.org_id, OLD.org_id);
  new_version text := concat(pg_current_xact_id(), ' ', now());
BEGIN
  -- The transaction may have entered another organization since the change.
  PERFORM set_config('app.org_id', changed_org_id::text, true);
  UPDATE organizations SET access_version = new_version
  WHERE id = changed_org_id AND access_version IS DISTINCT FROM new_version;
  RETURN NULL;
END $$;

-- Deferred, so that the organization's row is locked only during the commit.
CREATE CONSTRAINT TRIGGER access_version AFTER UPDATE ON organizations
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_access_version();

CREATE CONSTRAINT TRIGGER access_version AFTER INSERT OR UPDATE OR DELETE ON staff
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_access_version();

CREATE CONSTRAINT TRIGGER access_version AFTER INSERT OR UPDATE OR DELETE ON caseloads
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_access_version();
