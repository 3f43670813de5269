CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"outfit_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"cover_url" text NOT NULL,
	"pieces" jsonb NOT NULL,
	"style_tags" text[] NOT NULL,
	"wear_preference" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_looks" (
	"user_id" uuid NOT NULL,
	"outfit_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saved_looks_user_id_outfit_id_pk" PRIMARY KEY("user_id","outfit_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_outfit_id_outfits_id_fk" FOREIGN KEY ("outfit_id") REFERENCES "public"."outfits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_looks" ADD CONSTRAINT "saved_looks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_looks" ADD CONSTRAINT "saved_looks_outfit_id_outfits_id_fk" FOREIGN KEY ("outfit_id") REFERENCES "public"."outfits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_created_at_follower_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "publications_cover_url_index" ON "publications" USING btree ("cover_url");--> statement-breakpoint
CREATE INDEX "publications_owner_id_published_at_outfit_id_index" ON "publications" USING btree ("owner_id","published_at","outfit_id");--> statement-breakpoint
CREATE INDEX "publications_wear_preference_published_at_outfit_id_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id");--> statement-breakpoint
CREATE INDEX "publications_classic_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'classic' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_minimal_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'minimal' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_relaxed_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'relaxed' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_streetwear_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'streetwear' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_sporty_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'sporty' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_preppy_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'preppy' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_romantic_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'romantic' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_boho_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'boho' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_edgy_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'edgy' = any(style_tags);--> statement-breakpoint
CREATE INDEX "publications_glam_index" ON "publications" USING btree ("wear_preference","published_at","outfit_id") WHERE 'glam' = any(style_tags);--> statement-breakpoint
CREATE INDEX "saved_looks_user_id_saved_at_outfit_id_index" ON "saved_looks" USING btree ("user_id","saved_at","outfit_id");--> statement-breakpoint
CREATE INDEX "saved_looks_outfit_id_index" ON "saved_looks" USING btree ("outfit_id");--> statement-breakpoint
CREATE INDEX "profiles_name_words_index" ON "profiles" USING gin (to_tsvector('simple', regexp_replace(regexp_replace(normalize("display_name", NFKD), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g')));