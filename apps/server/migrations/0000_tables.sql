CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent" integer NOT NULL,
	"sent_resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"name_key" text,
	"name_search" text,
	"avatar_id" uuid,
	"country" text,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"points_total" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"scan_id" uuid,
	"item_name" text NOT NULL,
	"item_id" text,
	"material_code" text NOT NULL,
	"quantity" integer NOT NULL,
	"item_kg" double precision NOT NULL,
	"co2e_factor_kg_per_kg" double precision NOT NULL,
	"factor_version" integer NOT NULL,
	"weight_kg" double precision NOT NULL,
	"co2e_kg" double precision NOT NULL,
	"method" text NOT NULL,
	"point_id" uuid,
	"distance_m" integer,
	"proof_photo_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"status" text NOT NULL,
	"points" integer NOT NULL,
	"award" jsonb,
	"refusal" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_plays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"game_id" text NOT NULL,
	"score" integer NOT NULL,
	"points" integer NOT NULL,
	"reason" text NOT NULL,
	"correct" integer NOT NULL,
	"total" integer NOT NULL,
	"is_best" boolean NOT NULL,
	"played_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_records" (
	"user_id" uuid NOT NULL,
	"game_id" text NOT NULL,
	"best_score" integer DEFAULT 0 NOT NULL,
	"passed" boolean DEFAULT false NOT NULL,
	"last_paid_on" date,
	CONSTRAINT "game_records_user_id_game_id_pk" PRIMARY KEY("user_id","game_id")
);
--> statement-breakpoint
CREATE TABLE "game_rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"game_id" text NOT NULL,
	"is_practice" boolean NOT NULL,
	"deal" jsonb NOT NULL,
	"dealt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "item_memories" (
	"user_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"step" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_memories_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "impact_weeks" (
	"user_id" uuid NOT NULL,
	"week_start" timestamp (3) with time zone NOT NULL,
	"material_code" text NOT NULL,
	"items" integer NOT NULL,
	"weight_kg" double precision NOT NULL,
	"co2e_kg" double precision NOT NULL,
	CONSTRAINT "impact_weeks_user_id_week_start_material_code_pk" PRIMARY KEY("user_id","week_start","material_code")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"country" text NOT NULL,
	"all_time" integer DEFAULT 0 NOT NULL,
	"week_start" date,
	"weekly" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"is_reversal" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"is_public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_votes" (
	"point_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text,
	CONSTRAINT "point_votes_point_id_user_id_kind_pk" PRIMARY KEY("point_id","user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"materials" text[] NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"source" text NOT NULL,
	"osm_id" text,
	"added_by" uuid,
	"status" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"reports" integer DEFAULT 0 NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "points_osmId_unique" UNIQUE("osm_id")
);
--> statement-breakpoint
CREATE TABLE "used_proofs" (
	"key" integer NOT NULL,
	"bits" text NOT NULL,
	CONSTRAINT "used_proofs_key_bits_pk" PRIMARY KEY("key","bits")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"photo_id" uuid,
	"item_name" text NOT NULL,
	"item_id" text,
	"material_code" text NOT NULL,
	"recognised_material" text,
	"confidence" double precision NOT NULL,
	"corrected_by_user" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"leased" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_plays" ADD CONSTRAINT "game_plays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_records" ADD CONSTRAINT "game_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_rounds" ADD CONSTRAINT "game_rounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_memories" ADD CONSTRAINT "item_memories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_weeks" ADD CONSTRAINT "impact_weeks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_votes" ADD CONSTRAINT "point_votes_point_id_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."points"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_votes" ADD CONSTRAINT "point_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_name_key" ON "users" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING btree ("name_search" collate "C");--> statement-breakpoint
CREATE UNIQUE INDEX "actions_client_id" ON "actions" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "actions_one_per_scan" ON "actions" USING btree ("scan_id") WHERE "actions"."status" = 'verified';--> statement-breakpoint
CREATE INDEX "actions_history" ON "actions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "actions_history_by_material" ON "actions" USING btree ("user_id","material_code","created_at","id");--> statement-breakpoint
CREATE INDEX "actions_paid" ON "actions" USING btree ("user_id","created_at") WHERE "actions"."points" > 0;--> statement-breakpoint
CREATE INDEX "actions_unverified" ON "actions" USING btree ("user_id","scan_id") WHERE "actions"."status" <> 'verified';--> statement-breakpoint
CREATE INDEX "actions_pending" ON "actions" USING btree ("created_at") WHERE "actions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "actions_at_point" ON "actions" USING btree ("point_id") WHERE "actions"."point_id" is not null;--> statement-breakpoint
CREATE INDEX "game_plays_user_id_index" ON "game_plays" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "game_pays_once_a_day" ON "game_plays" USING btree ("user_id","game_id","played_on") WHERE "game_plays"."points" > 0;--> statement-breakpoint
CREATE INDEX "game_rounds_user_id_index" ON "game_rounds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "game_rounds_dealt_at_index" ON "game_rounds" USING btree ("dealt_at");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_pays_once" ON "ledger" USING btree ("user_id","reason","ref_id","is_reversal");--> statement-breakpoint
CREATE INDEX "ledger_user_id_created_at_id_index" ON "ledger" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "point_votes_user_id_index" ON "point_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "points_on_map" ON "points" USING gist (point("lng", "lat")) WHERE "points"."status" <> 'removed' and not "points"."hidden";--> statement-breakpoint
CREATE INDEX "points_photo_id_index" ON "points" USING btree ("photo_id") WHERE "points"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "points_added_by_index" ON "points" USING btree ("added_by") WHERE "points"."added_by" is not null;--> statement-breakpoint
CREATE INDEX "scans_user_id_created_at_index" ON "scans" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "scans_photo_id_index" ON "scans" USING btree ("photo_id") WHERE "scans"."photo_id" is not null;