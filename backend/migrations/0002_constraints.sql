ALTER TABLE spots ALTER COLUMN label_key TYPE text COLLATE "C";
--> statement-breakpoint
CREATE TYPE uuidrange AS RANGE (subtype = uuid);
--> statement-breakpoint
-- Two claims clash if they share a spot and a moment, unless both are blocks.
-- A claim without a spot is on the whole zone: NULL bounds make a range that holds every id.
ALTER TABLE claims ADD CONSTRAINT no_overlap EXCLUDE USING gist (
  zone_id WITH =,
  tstzrange(start_at, end_at) WITH &&,
  uuidrange(spot_id, spot_id, '[]') WITH &&,
  coalesce(booking_id, zone_id) WITH <>
);
