DROP INDEX "race_results_user_id_received_at_index";--> statement-breakpoint
DROP INDEX "race_results_ladder_id_is_flagged_received_at_index";--> statement-breakpoint
ALTER TABLE "race_results" ALTER COLUMN "elapsed_sec" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "race_results" ALTER COLUMN "distance_m" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "race_results" ALTER COLUMN "avg_watts" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "race_results" ALTER COLUMN "avg_rate" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "race_results" ALTER COLUMN "dropped_pct" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "sequence" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "is_forfeit" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ladder_entries" ADD COLUMN "age_group" text NOT NULL;--> statement-breakpoint
ALTER TABLE "ladder_entries" ADD COLUMN "sex_category" text NOT NULL;--> statement-breakpoint
ALTER TABLE "ladders" ADD COLUMN "age_group_year" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "race_results" ADD COLUMN "sequence" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "race_results" ADD COLUMN "passed_entry_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "ladder_entries_by_category" ON "ladder_entries" USING btree ("ladder_id","age_group","sex_category","rank");--> statement-breakpoint
CREATE INDEX "race_results_user_id_sequence_index" ON "race_results" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "race_results_ladder_id_sequence_index" ON "race_results" USING btree ("ladder_id","sequence");--> statement-breakpoint
CREATE INDEX "race_results_is_flagged_sequence_index" ON "race_results" USING btree ("is_flagged","sequence") WHERE status = 'valid';