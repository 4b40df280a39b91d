CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "long_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" bigint NOT NULL
);
