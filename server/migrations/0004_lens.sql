CREATE TABLE "lens_proposals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"name" text NOT NULL,
	"photo_url" text NOT NULL,
	"image_url" text NOT NULL,
	"cutout_url" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lens_signatures" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"image_url" text NOT NULL,
	"signature" text NOT NULL,
	CONSTRAINT "lens_signatures_imageUrl_unique" UNIQUE("image_url")
);
--> statement-breakpoint
ALTER TABLE "lens_proposals" ADD CONSTRAINT "lens_proposals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lens_signatures" ADD CONSTRAINT "lens_signatures_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lens_proposals_owner_id_origin_index" ON "lens_proposals" USING btree ("owner_id","origin");