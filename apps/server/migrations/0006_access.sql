CREATE TABLE "export_links" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "export_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
DROP INDEX "reports_target_id_reporter_id_index";--> statement-breakpoint
ALTER TABLE "convoy_members" ADD COLUMN "as_left" jsonb;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "is_trace_unchecked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "export_links" ADD CONSTRAINT "export_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "posts_unchecked_traces" ON "posts" USING btree ("author_id") WHERE "posts"."is_trace_unchecked";--> statement-breakpoint
CREATE UNIQUE INDEX "reports_each_reason_once" ON "reports" USING btree ("target_id","kind","reporter_id",md5("reason"));--> statement-breakpoint
UPDATE "posts" SET "is_trace_unchecked" = true WHERE "drive" IS NOT NULL;--> statement-breakpoint
-- How a convoy stood when they went was not kept, so those who have gone keep it as it stands now.
UPDATE "convoy_members" gone SET "as_left" = jsonb_build_object(
	'course', jsonb_build_object('destName', dest_name, 'destLat', dest_lat, 'destLon', dest_lon, 'planRevision', plan_revision, 'hasPlan', has_plan),
	'seats', jsonb_build_object(
		'leaderId', (SELECT seat FROM "convoy_members" WHERE convoy_id = convoy.id AND user_id = convoy.leader_id),
		'sweepId', (SELECT seat FROM "convoy_members" WHERE convoy_id = convoy.id AND user_id = convoy.sweep_id)
	),
	'memberCount', (SELECT count(*) FROM "convoy_members" WHERE convoy_id = convoy.id AND was_admitted AND joined_at <= gone.left_at AND coalesce(left_at >= gone.left_at, true))
) FROM "convoys" convoy WHERE convoy.id = gone.convoy_id AND gone.status IN ('left', 'removed');
