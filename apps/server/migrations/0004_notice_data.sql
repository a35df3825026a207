DROP INDEX "notifications_user_id_topic_path_index";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "subject_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "facts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
-- Each stored sentence is read back into the kind that wrote it.
UPDATE "notifications" SET
	subject_id = substring(path from '[0-9a-f-]{36}')::uuid,
	kind = CASE topic
		WHEN 'messages' THEN 'message'
		WHEN 'eventReminders' THEN 'event-reminder'
		WHEN 'convoyInvites' THEN CASE
			WHEN path LIKE '/clubs/%' THEN 'convoy-scheduled'
			WHEN path LIKE '/events/%' THEN 'convoy-to-event'
			ELSE 'convoy-invited' END
		WHEN 'convoyStatus' THEN CASE
			WHEN body LIKE 'The convoy has started%' THEN 'convoy-started'
			WHEN body LIKE 'The convoy has ended%' THEN 'convoy-ended'
			ELSE 'convoy-called-off' END
		WHEN 'clubRequests' THEN CASE
			WHEN path LIKE '%/admin' THEN 'club-requested'
			WHEN body = 'Your request was approved.' THEN 'club-approved'
			ELSE 'club-role' END
		WHEN 'eventChanges' THEN CASE
			WHEN body LIKE '% has a new event. Are you going?' THEN 'event-announced'
			WHEN body = 'This event is cancelled.' THEN 'event-cancelled'
			WHEN body = 'This event is now for club members only.' THEN 'event-closed'
			ELSE 'event-changed' END
	END;--> statement-breakpoint
UPDATE "notifications" notice SET
	actor_id = CASE WHEN kind NOT IN ('club-requested', 'event-changed', 'event-cancelled') THEN actor_id END,
	facts = jsonb_strip_nulls(CASE
		WHEN kind = 'message' THEN jsonb_build_object('seq', (SELECT max(seq) FROM messages
			WHERE thread_id = subject_id AND sender_id = actor_id AND messages.kind <> 'alert' AND messages.created_at <= notice.created_at))
		WHEN kind = 'club-role' THEN jsonb_build_object('role',
			CASE body WHEN 'You are now the owner.' THEN 'owner' WHEN 'You are now an admin.' THEN 'admin' ELSE 'member' END)
		WHEN kind = 'event-changed' THEN jsonb_build_object(
			'isRetimed', nullif(body LIKE 'Now starts%', false),
			'isMoved', nullif(body LIKE '%at a new place.' OR body LIKE 'The place has%', false))
		WHEN kind IN ('event-cancelled', 'event-closed') THEN jsonb_build_object('name', title)
		ELSE '{}' END),
	-- These two opened a club or an event, and told of the newest convoy that it had by then.
	subject_id = CASE kind
		WHEN 'convoy-scheduled' THEN (SELECT id FROM convoys
			WHERE club_id = subject_id AND scheduled_at IS NOT NULL AND convoys.created_at <= notice.created_at
			ORDER BY convoys.created_at DESC LIMIT 1)
		WHEN 'convoy-to-event' THEN (SELECT id FROM convoys
			WHERE event_id = subject_id AND convoys.created_at <= notice.created_at
			ORDER BY convoys.created_at DESC LIMIT 1)
		ELSE subject_id END;--> statement-breakpoint
-- Their club or event has been deleted.
DELETE FROM "notifications" WHERE subject_id IS NULL;--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "kind" SET NOT NULL, ALTER COLUMN "subject_id" SET NOT NULL,
	DROP COLUMN "title", DROP COLUMN "body", DROP COLUMN "path";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_subject_id_user_id_kind_index" ON "notifications" USING btree ("subject_id","user_id","kind");
