ALTER TABLE "convoy_members" ADD COLUMN "visits" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "convoys" ADD COLUMN "called_stop" jsonb;