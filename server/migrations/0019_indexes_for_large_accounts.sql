CREATE INDEX "ai_sessions_owner_id_kind_created_at_id_index" ON "ai_sessions" USING btree ("owner_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "pieces_image_url_index" ON "pieces" USING btree ("image_url");--> statement-breakpoint
CREATE INDEX "follows_follower_id_created_at_followee_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");