CREATE TABLE "packing_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"trip_id" uuid NOT NULL,
	"piece_id" uuid,
	"label" text NOT NULL,
	"manual" boolean NOT NULL,
	"packed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_covers" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"signature" text NOT NULL,
	"cover_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"trip_id" uuid NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"occasion" text NOT NULL,
	"outfit_id" uuid,
	"approved" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_members" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trip_members_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"destination" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "plan_entries" ADD COLUMN "trip_event_id" uuid;--> statement-breakpoint
ALTER TABLE "packing_items" ADD CONSTRAINT "packing_items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_items" ADD CONSTRAINT "packing_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_covers" ADD CONSTRAINT "trip_covers_event_id_trip_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."trip_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_members" ADD CONSTRAINT "trip_members_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_members" ADD CONSTRAINT "trip_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "packing_items_owner_id_version_index" ON "packing_items" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "packing_items_owner_id_id_index" ON "packing_items" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "packing_items_trip_id_index" ON "packing_items" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_covers_cover_url_index" ON "trip_covers" USING btree ("cover_url");--> statement-breakpoint
CREATE INDEX "trip_events_owner_id_version_index" ON "trip_events" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "trip_events_owner_id_id_index" ON "trip_events" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "trip_events_trip_id_index" ON "trip_events" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_members_user_id_index" ON "trip_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_version_index" ON "trips" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "trips_owner_id_id_index" ON "trips" USING btree ("owner_id","id");