CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"name" text,
	"date" date,
	"count" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pieces" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"subcategory" text,
	"colors" text[] NOT NULL,
	"seasons" text[] NOT NULL,
	"occasions" text[] NOT NULL,
	"tags" text[] NOT NULL,
	"pattern" text,
	"material" text,
	"warmth" smallint,
	"formality" smallint,
	"layer" text,
	"open_toe" boolean,
	"brand" text,
	"size" text,
	"price" numeric,
	"currency" text NOT NULL,
	"purchase_month" text,
	"notes" text NOT NULL,
	"image_url" text NOT NULL,
	"cutout_url" text,
	"show_cutout" boolean NOT NULL,
	"from_person" boolean NOT NULL,
	"laundry" text NOT NULL,
	"laundry_set" jsonb,
	"wears_per_wash" smallint NOT NULL,
	"favorite" boolean NOT NULL,
	"archived" boolean NOT NULL,
	"wear_count" integer NOT NULL,
	"last_worn_on" date
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"kind" text NOT NULL,
	"piece_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outfit_items" (
	"outfit_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"piece_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"scale" double precision NOT NULL,
	"rotation" double precision NOT NULL,
	"z" smallint NOT NULL,
	CONSTRAINT "outfit_items_outfit_id_position_pk" PRIMARY KEY("outfit_id","position")
);
--> statement-breakpoint
CREATE TABLE "outfits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"occasion" text,
	"visibility" text NOT NULL,
	"source" text NOT NULL,
	"cover_url" text,
	"tags" text[] NOT NULL,
	"seasons" text[] NOT NULL,
	"style_tags" text[] NOT NULL,
	"wear_preference" text,
	"incomplete" boolean NOT NULL,
	"published_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "plan_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"date" date NOT NULL,
	"occasion" text NOT NULL,
	"status" text NOT NULL,
	"outfit_id" uuid,
	"piece_ids" uuid[] NOT NULL,
	"changed_to_outfit_id" uuid,
	"worn_piece_ids" uuid[] NOT NULL,
	"marked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "wears" (
	"plan_entry_id" uuid NOT NULL,
	"piece_id" uuid NOT NULL,
	"date" date NOT NULL,
	"marked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wears_plan_entry_id_piece_id_pk" PRIMARY KEY("plan_entry_id","piece_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"edited_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"temperature_unit" text NOT NULL,
	"week_start" smallint NOT NULL,
	"checklist_dismissed" boolean NOT NULL,
	"onboarding_steps" text[] NOT NULL,
	"style_tags" text[] NOT NULL,
	"liked_colors" text[] NOT NULL,
	"avoid_colors" text[] NOT NULL,
	"fits" text[] NOT NULL,
	"fit_notes" text NOT NULL,
	"goals" text NOT NULL,
	"wear_preference" text NOT NULL,
	"home_city" text,
	"lat" double precision,
	"lon" double precision,
	"try_on_photo_url" text,
	"learn_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"owner_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "applied_writes_owner_id_write_id_pk" PRIMARY KEY("owner_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"counts" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pieces" ADD CONSTRAINT "pieces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outfit_items" ADD CONSTRAINT "outfit_items_outfit_id_outfits_id_fk" FOREIGN KEY ("outfit_id") REFERENCES "public"."outfits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outfit_items" ADD CONSTRAINT "outfit_items_piece_id_pieces_id_fk" FOREIGN KEY ("piece_id") REFERENCES "public"."pieces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outfits" ADD CONSTRAINT "outfits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_entries" ADD CONSTRAINT "plan_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wears" ADD CONSTRAINT "wears_plan_entry_id_plan_entries_id_fk" FOREIGN KEY ("plan_entry_id") REFERENCES "public"."plan_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wears" ADD CONSTRAINT "wears_piece_id_pieces_id_fk" FOREIGN KEY ("piece_id") REFERENCES "public"."pieces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_events_user_id_at_id_index" ON "activity_events" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "activity_events_ref_id_index" ON "activity_events" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "pieces_owner_id_version_index" ON "pieces" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "pieces_owner_id_id_index" ON "pieces" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "feedback_owner_id_version_index" ON "feedback" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "feedback_owner_id_id_index" ON "feedback" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "outfit_items_piece_id_index" ON "outfit_items" USING btree ("piece_id");--> statement-breakpoint
CREATE INDEX "outfits_owner_id_version_index" ON "outfits" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "outfits_owner_id_id_index" ON "outfits" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "plan_entries_owner_id_version_index" ON "plan_entries" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "plan_entries_owner_id_id_index" ON "plan_entries" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "wears_piece_id_index" ON "wears" USING btree ("piece_id");--> statement-breakpoint
CREATE INDEX "profiles_owner_id_index" ON "profiles" USING btree ("owner_id");