CREATE TABLE "past_marks" (
	"user_id" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "past_marks_user_id_slot_pk" PRIMARY KEY("user_id","slot")
);
--> statement-breakpoint
CREATE TABLE "published_items" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "fit_jobs" ADD COLUMN "tries" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mark" text DEFAULT '0.' || gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "log_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "past_marks" ADD CONSTRAINT "past_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "users" SET "log_count" = (SELECT coalesce(sum("reviews"), 0) FROM "study_days" WHERE "user_id" = "users"."id");--> statement-breakpoint
INSERT INTO "published_items" SELECT DISTINCT jsonb_array_elements_text("item_ids") FROM "deck_versions";
