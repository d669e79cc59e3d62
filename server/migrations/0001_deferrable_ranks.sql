-- Written by hand: drizzle cannot declare a deferrable constraint, and a shift of ranks needs one.
ALTER TABLE "ladder_entries" ADD CONSTRAINT "ladder_entries_rank" UNIQUE ("ladder_id", "rank") DEFERRABLE INITIALLY IMMEDIATE;
