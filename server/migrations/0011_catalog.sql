CREATE TABLE "catalog_versions" (
	"version" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "catalog_versions_version_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"store_name" text NOT NULL,
	"title" text NOT NULL,
	"brand" text,
	"price" numeric NOT NULL,
	"currency" text NOT NULL,
	"store_url" text NOT NULL,
	"image_url" text NOT NULL,
	"category" text NOT NULL,
	"subcategory" text,
	"colors" text[] NOT NULL,
	"pattern" text,
	"material" text,
	"wear_preference" text NOT NULL,
	"available" boolean NOT NULL
);
--> statement-breakpoint
CREATE INDEX "products_source_index" ON "products" USING btree ("source");