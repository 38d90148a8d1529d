DROP INDEX "payments_by_host";--> statement-breakpoint
ALTER TABLE payments ALTER COLUMN local_date TYPE text COLLATE "C";--> statement-breakpoint
CREATE INDEX "payments_by_host" ON "payments" USING btree ("host_id","status","local_date","created_at","amount","booking_id","zone_id","method","currency","zone_name");--> statement-breakpoint
ANALYZE payments;
