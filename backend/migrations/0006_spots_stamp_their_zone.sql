-- Nearby search keeps a zone's spots and prices in memory for as long as the zone's row has the same version (xmin).
CREATE FUNCTION stamp_zone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE zones SET updated_at = updated_at
  WHERE id IN (OLD.zone_id, NEW.zone_id) AND xmin <> pg_current_xact_id()::xid;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER spots_stamp_their_zone
AFTER INSERT OR DELETE OR UPDATE OF id, zone_id, active, price_per_hour, price_per_day ON spots
FOR EACH ROW EXECUTE FUNCTION stamp_zone();
