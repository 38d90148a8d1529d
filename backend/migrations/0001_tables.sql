CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text,
	"tries" text[] DEFAULT '{}' NOT NULL,
	"expires_at" timestamp(3) with time zone,
	CONSTRAINT "one_code_per_purpose" UNIQUE("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"language" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"mail_enabled" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"suspended" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"make" text,
	"colour" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"street_id" uuid NOT NULL,
	"number_key" text NOT NULL,
	"number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "addresses_street_id_number_key_pk" PRIMARY KEY("street_id","number_key")
);
--> statement-breakpoint
CREATE TABLE "localities" (
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"style" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"houses" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"point" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED
);
--> statement-breakpoint
CREATE TABLE "spellings" (
	"stem" text NOT NULL,
	"word" text NOT NULL,
	CONSTRAINT "spellings_stem_word_pk" PRIMARY KEY("stem","word")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"city_words" "tsvector" NOT NULL,
	"postcode_words" "tsvector" NOT NULL,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"style" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"houses" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"point" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"spot_id" uuid,
	"zone_id" uuid,
	"host_id" uuid,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"series_id" uuid,
	"unit" text NOT NULL,
	"quantity" integer NOT NULL,
	"rate" integer NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"total_price" bigint NOT NULL,
	"currency" text NOT NULL,
	"payment_method" text NOT NULL,
	"payment_status" text NOT NULL,
	"status" text NOT NULL,
	"cash_due" bigint NOT NULL,
	"cash_received" bigint NOT NULL,
	"checked_in_at" timestamp(3) with time zone,
	"checked_out_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"zone_name" text,
	"address" text,
	"spot_label" text,
	"plate" text NOT NULL,
	"driver_search_name" text NOT NULL,
	"cancel_cause" text,
	"cancel_reason" text,
	"taken_outcome" text,
	"moved_at" timestamp(3) with time zone,
	"moved_from" text,
	"extension_end_at" timestamp(3) with time zone,
	"extension_expires_at" timestamp(3) with time zone,
	"wrong_codes" jsonb,
	"reminded_until" timestamp(3) with time zone NOT NULL,
	"due_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "extensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"added_quantity" integer NOT NULL,
	"price" bigint NOT NULL,
	"payment_status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"body_hash" text NOT NULL,
	"result_ids" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "request_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"zone_id" uuid NOT NULL,
	"spot_id" uuid,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"weekdays" integer[] NOT NULL,
	"skipped_dates" text[] NOT NULL,
	"time_zone" text NOT NULL,
	"claimed_until" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"zone_id" uuid NOT NULL,
	"spot_id" uuid,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"booking_id" uuid,
	"block_id" uuid,
	"parked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "one_reason" CHECK ((booking_id is null) <> (block_id is null))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"spot_id" uuid PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"zone_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text,
	"reporter_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_zones" (
	"user_id" uuid NOT NULL,
	"zone_id" uuid NOT NULL,
	CONSTRAINT "saved_zones_user_id_zone_id_pk" PRIMARY KEY("user_id","zone_id")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"zone_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"label" text NOT NULL,
	"label_key" text NOT NULL,
	"type" text NOT NULL,
	"size" text NOT NULL,
	"price_per_hour" integer NOT NULL,
	"price_per_day" integer NOT NULL,
	"photo_url" text,
	"active" boolean DEFAULT true NOT NULL,
	"qr_secret" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"point" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED,
	"description" text,
	"open_time" text NOT NULL,
	"close_time" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"access_notes" text,
	"covered" boolean DEFAULT false NOT NULL,
	"step_free" boolean DEFAULT false NOT NULL,
	"no_signal" boolean DEFAULT false NOT NULL,
	"height_limit_cm" integer,
	"hidden_by" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"serial" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "notifications_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"booking_id" uuid NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"amount" bigint,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"serial" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deployment" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"currency" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_watches" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"checks" integer DEFAULT 0 NOT NULL,
	"next_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid,
	"extension_id" uuid,
	"provider_ref" text,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"host_id" uuid,
	"zone_id" uuid,
	"zone_name" text,
	"local_date" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extensions" ADD CONSTRAINT "extensions_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_keys" ADD CONSTRAINT "request_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_block_id_blocks_id_fk" FOREIGN KEY ("block_id") REFERENCES "public"."blocks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_zones" ADD CONSTRAINT "saved_zones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_zones" ADD CONSTRAINT "saved_zones_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "vehicles_by_user" ON "vehicles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "addresses_by_place" ON "addresses" USING btree (floor(lat * 1000),"lng");--> statement-breakpoint
CREATE INDEX "localities_by_word" ON "localities" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "localities_by_place" ON "localities" USING gist ("point");--> statement-breakpoint
CREATE INDEX "streets_by_word" ON "streets" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "streets_by_place" ON "streets" USING gist ("point");--> statement-breakpoint
CREATE INDEX "streets_without_city" ON "streets" USING btree ("name_key","lat") WHERE city = '';--> statement-breakpoint
CREATE INDEX "bookings_by_driver" ON "bookings" USING btree ("driver_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_by_host" ON "bookings" USING btree ("host_id","start_at","id","zone_id","status","plate","driver_search_name");--> statement-breakpoint
CREATE INDEX "bookings_by_zone" ON "bookings" USING btree ("zone_id","end_at","start_at","checked_out_at","status");--> statement-breakpoint
CREATE INDEX "live_bookings_by_driver" ON "bookings" USING btree ("driver_id","start_at","id") WHERE status in ('pending_payment', 'confirmed', 'checked_in');--> statement-breakpoint
CREATE INDEX "live_bookings_by_host" ON "bookings" USING btree ("host_id","start_at","id") WHERE status in ('pending_payment', 'confirmed', 'checked_in');--> statement-breakpoint
CREATE INDEX "live_bookings_by_spot" ON "bookings" USING btree ("spot_id","due_at") WHERE status in ('pending_payment', 'confirmed', 'checked_in');--> statement-breakpoint
CREATE INDEX "bookings_with_cash_due" ON "bookings" USING btree ("host_id","start_at","id","zone_id","cash_due","time_zone","zone_name") WHERE cash_due > 0;--> statement-breakpoint
CREATE INDEX "bookings_by_due" ON "bookings" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "extensions_by_booking" ON "extensions" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "request_keys_by_age" ON "request_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "blocks_by_zone" ON "blocks" USING btree ("zone_id","start_at","id");--> statement-breakpoint
CREATE INDEX "blocks_by_spot" ON "blocks" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "blocks_by_horizon" ON "blocks" USING btree ("claimed_until","end_at");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_by_booking" ON "claims" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "claims_by_block" ON "claims" USING btree ("block_id") WHERE block_id is not null;--> statement-breakpoint
CREATE INDEX "claims_by_spot" ON "claims" USING btree ("spot_id","zone_id","end_at");--> statement-breakpoint
CREATE INDEX "claims_by_zone" ON "claims" USING btree ("zone_id","start_at","end_at","parked","spot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_report_per_reporter" ON "reports" USING btree ("reporter_id","zone_id");--> statement-breakpoint
CREATE INDEX "reports_by_zone" ON "reports" USING btree ("zone_id");--> statement-breakpoint
CREATE INDEX "saved_zones_by_zone" ON "saved_zones" USING btree ("zone_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_label_per_zone" ON "spots" USING btree ("zone_id","label_key");--> statement-breakpoint
CREATE INDEX "spots_on_offer" ON "spots" USING btree ("zone_id","id","price_per_hour","price_per_day","size","type") WHERE active;--> statement-breakpoint
CREATE INDEX "zones_by_owner" ON "zones" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "zones_by_place" ON "zones" USING gist ("point");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","serial");--> statement-breakpoint
CREATE INDEX "unread_notifications" ON "notifications" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_by_booking" ON "notifications" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payment_watches_by_due" ON "payment_watches" USING btree ("next_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_payment_per_reference" ON "payments" USING btree ("provider_ref");--> statement-breakpoint
CREATE INDEX "payments_by_booking" ON "payments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payments_by_host" ON "payments" USING btree ("host_id","local_date","zone_id","amount","status","zone_name");