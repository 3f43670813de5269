CREATE TABLE "try_on_bodies" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"body" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "try_ons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"source" text NOT NULL,
	"input" jsonb NOT NULL,
	"quality" text NOT NULL,
	"left_out" jsonb NOT NULL,
	"saved_to_outfit_id" uuid,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "try_on_bodies" ADD CONSTRAINT "try_on_bodies_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "try_on_bodies" ADD CONSTRAINT "try_on_bodies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "try_ons" ADD CONSTRAINT "try_ons_id_media_id_fk" FOREIGN KEY ("id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "try_ons" ADD CONSTRAINT "try_ons_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "try_ons" ADD CONSTRAINT "try_ons_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "try_ons" ADD CONSTRAINT "try_ons_saved_to_outfit_id_outfits_id_fk" FOREIGN KEY ("saved_to_outfit_id") REFERENCES "public"."outfits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "try_on_bodies_owner_id_index" ON "try_on_bodies" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "try_ons_owner_id_at_id_index" ON "try_ons" USING btree ("owner_id","at","id");--> statement-breakpoint
CREATE INDEX "try_ons_photo_id_index" ON "try_ons" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "try_ons_saved_to_outfit_id_index" ON "try_ons" USING btree ("saved_to_outfit_id");