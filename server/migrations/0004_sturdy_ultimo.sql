DROP INDEX "notifications_user_id_created_at_index";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "sequence" bigserial NOT NULL;--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_index" ON "notifications" USING btree ("user_id","sequence");