CREATE TABLE "fit_jobs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tests_needed" integer NOT NULL,
	"run_at" bigint,
	"claim_token" uuid
);
--> statement-breakpoint
ALTER TABLE "fit_jobs" ADD CONSTRAINT "fit_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fit_jobs_by_run_at" ON "fit_jobs" USING btree ("run_at");