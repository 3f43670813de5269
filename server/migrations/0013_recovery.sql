CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_readers" (
	"owner_id" uuid NOT NULL,
	"reader" uuid NOT NULL,
	"version" bigint NOT NULL,
	"pulled_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_readers_owner_id_reader_pk" PRIMARY KEY("owner_id","reader")
);
--> statement-breakpoint
ALTER TABLE "sync_readers" ADD CONSTRAINT "sync_readers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;