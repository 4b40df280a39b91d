CREATE TABLE "former_accounts" (
	"user_id" uuid NOT NULL,
	"id_hash" text NOT NULL,
	CONSTRAINT "former_accounts_user_id_id_hash_pk" PRIMARY KEY("user_id","id_hash")
);
--> statement-breakpoint
ALTER TABLE "former_accounts" ADD CONSTRAINT "former_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;