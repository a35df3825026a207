ALTER TABLE "messages" ADD COLUMN "alert_kind" text;--> statement-breakpoint
UPDATE "messages" SET "alert_kind" = alerts.kind, "body" = ''
FROM (VALUES ('Fuel stop', 'fuel'), ('Police ahead', 'police'), ('Pull over', 'pull-over'), ('Regroup', 'regroup'),
	('Hazard ahead', 'hazard'), ('Broken down', 'breakdown')) AS alerts (english, kind)
WHERE "messages"."kind" = 'alert' AND "body" = alerts.english;--> statement-breakpoint
-- Signposts, exit numbers and ferries were held only in a step's English sentence.
CREATE FUNCTION pg_temp.with_steps_as_data(plan jsonb) RETURNS jsonb LANGUAGE sql AS $$
	SELECT jsonb_set(plan, '{route,steps}', coalesce(jsonb_agg(
		(step - 'instruction') || jsonb_strip_nulls(jsonb_build_object(
			'signpost', replace(substring(step ->> 'instruction' FROM ' toward (.+)\.$'), '/', ', '),
			'junctionNumber', substring(step ->> 'instruction' FROM '[Tt]ake exit (\w+)'),
			'isFerry', nullif(step ->> 'type' = 'notification' AND step ->> 'instruction' LIKE 'Take the %', false)
		)) ORDER BY place), '[]'))
	FROM jsonb_array_elements(plan #> '{route,steps}') WITH ORDINALITY AS steps (step, place)
$$;--> statement-breakpoint
UPDATE "convoy_plans" SET "plan" = pg_temp.with_steps_as_data("plan");--> statement-breakpoint
UPDATE "saved_routes" SET "plan" = pg_temp.with_steps_as_data("plan");--> statement-breakpoint
UPDATE "events" SET "plan" = pg_temp.with_steps_as_data("plan") WHERE jsonb_typeof("plan") = 'object';--> statement-breakpoint
DROP FUNCTION pg_temp.with_steps_as_data;
