ALTER TABLE "drives" ADD COLUMN "path_breaks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "drives" ADD COLUMN "outline_breaks" jsonb DEFAULT '[]'::jsonb NOT NULL;