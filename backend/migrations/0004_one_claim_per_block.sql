ALTER TABLE claims DROP CONSTRAINT no_overlap;--> statement-breakpoint
DROP INDEX "claims_by_zone";--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "parts" "tstzmultirange";--> statement-breakpoint
WITH occurrences AS (DELETE FROM claims WHERE block_id IS NOT NULL RETURNING *)
INSERT INTO claims (block_id, zone_id, spot_id, start_at, end_at, parts)
SELECT block_id, zone_id, spot_id, min(start_at), max(end_at), range_agg(tstzrange(start_at, end_at))
FROM occurrences GROUP BY block_id, zone_id, spot_id;
--> statement-breakpoint
CREATE INDEX "claims_by_zone" ON "claims" USING btree ("zone_id","start_at","end_at","parked","spot_id","parts");--> statement-breakpoint
-- Two claims clash if they share a spot and a moment, unless both are blocks.
-- A claim without a spot is on the whole zone: NULL bounds make a range that holds every id.
ALTER TABLE claims ADD CONSTRAINT no_overlap EXCLUDE USING gist (
  zone_id WITH =,
  coalesce(parts, multirange(tstzrange(start_at, end_at))) WITH &&,
  uuidrange(spot_id, spot_id, '[]') WITH &&,
  coalesce(booking_id, zone_id) WITH <>
);
