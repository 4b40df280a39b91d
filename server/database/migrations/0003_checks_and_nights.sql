ALTER TABLE "card_states" ADD COLUMN "checked" boolean;--> statement-breakpoint
ALTER TABLE "review_logs" ADD COLUMN "checked" boolean;--> statement-breakpoint
-- A card answered before 04:00 is now due at midnight, no longer at 04:00. Only such a card was due
-- up to four hours past a whole number of days. Each takes a new revision, so that devices fetch it.
WITH "moved" AS (
	SELECT "user_id", "item_id", "users"."revision" + row_number() OVER (PARTITION BY "user_id") AS "revision"
	FROM "card_states" JOIN "users" ON "users"."id" = "user_id"
	WHERE "state" <> 'relearning' AND ("due" - "last_review") % 86400000 BETWEEN 1 AND 14400000
), "cards" AS (
	UPDATE "card_states" SET "due" = "due" - 14400000, "revision" = "moved"."revision"
	FROM "moved"
	WHERE "card_states"."user_id" = "moved"."user_id" AND "card_states"."item_id" = "moved"."item_id"
)
UPDATE "users" SET "revision" = "latest"."revision"
FROM (SELECT "user_id", max("revision") AS "revision" FROM "moved" GROUP BY "user_id") AS "latest"
WHERE "users"."id" = "latest"."user_id";--> statement-breakpoint
-- Earlier fits left out the latest answers, and could end without weights.
UPDATE "fit_jobs" SET "run_at" = 0
FROM "users"
WHERE "users"."id" = "user_id" AND "run_at" IS NULL AND "tuning" ->> 'fittedAt' IS NOT NULL;
