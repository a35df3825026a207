CREATE TABLE "vapid_keys" (
	"is_current" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"public_key" text NOT NULL,
	"private_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ADD COLUMN "browser_keys" jsonb;