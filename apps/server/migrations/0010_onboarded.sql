ALTER TABLE "users" ADD COLUMN "is_onboarded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- Setting up a profile always gave it a country, which stays when a moderator clears the handle.
UPDATE "users" SET "is_onboarded" = true WHERE "has_chosen_handle" OR "home_country" IS NOT NULL;
