CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"parent_hash" text,
	"family_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"email" text NOT NULL,
	"handle" text,
	"display_name" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"trial_ends_at" timestamp (3) with time zone NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"are_new_rides_private" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_appleSubject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "care_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"horse_id" uuid NOT NULL,
	"type" text NOT NULL,
	"done_on" date NOT NULL,
	"next_due_date" date,
	"remind_days_before" integer NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"challenge_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"badge_shown" boolean DEFAULT false NOT NULL,
	"progress" double precision,
	"completed_at" timestamp (3) with time zone,
	"outcome" text
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"metric" text NOT NULL,
	"target_value" double precision,
	"counted_sessions" text NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"join_opens_on" date,
	"slug" text,
	"creator_id" uuid,
	"opponent_id" uuid,
	"is_closed" boolean NOT NULL,
	CONSTRAINT "challenges_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "feed_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"session_id" uuid,
	"milestone" jsonb,
	"horse_id" uuid,
	"challenge_entry_id" uuid
);
--> statement-breakpoint
CREATE TABLE "feed_reactions" (
	"feed_item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "feed_reactions_feed_item_id_user_id_pk" PRIMARY KEY("feed_item_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "privacy_offsets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"north_m" double precision NOT NULL,
	"east_m" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_routes" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"session_version" bigint NOT NULL,
	"route_lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "friendships_requester_id_addressee_id_pk" PRIMARY KEY("requester_id","addressee_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"feed_item_id" uuid,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "horses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"breed" text,
	"birth_year" integer,
	"photo_id" uuid,
	"is_photo_stored" boolean DEFAULT false NOT NULL,
	"is_archived" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_results" (
	"import_id" uuid NOT NULL,
	"file_index" integer NOT NULL,
	"file_name" text NOT NULL,
	"outcome" text NOT NULL,
	"skip_reason" text,
	"session_id" uuid,
	CONSTRAINT "import_results_import_id_file_index_pk" PRIMARY KEY("import_id","file_index")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"options" json NOT NULL,
	"byte_count" integer NOT NULL,
	"file_count" integer DEFAULT 1 NOT NULL,
	"is_finished" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "location_shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"snapshot" jsonb,
	"received_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"activity_type" text NOT NULL,
	"steps" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"activity_type" text NOT NULL,
	"steps" json NOT NULL,
	"author_id" uuid NOT NULL,
	"horse_id" uuid,
	"date" date NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"horse_id" uuid,
	"is_in_horse_history" boolean NOT NULL,
	"plan_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_start_date" date NOT NULL,
	"duration_sec" double precision NOT NULL,
	"title" text,
	"ride_type" text,
	"is_private" boolean NOT NULL,
	"is_route_shared" boolean NOT NULL,
	"energy_kcal" integer,
	"elapsed_sec" integer NOT NULL,
	"moving_sec" integer NOT NULL,
	"distance_m" double precision NOT NULL,
	"climb_m" double precision NOT NULL,
	"max_speed_mps" double precision,
	"has_weak_gps" boolean NOT NULL,
	"left_turn_sec" integer NOT NULL,
	"right_turn_sec" integer NOT NULL,
	"halt_sec" integer NOT NULL,
	"walk_sec" integer NOT NULL,
	"trot_sec" integer NOT NULL,
	"canter_sec" integer NOT NULL,
	"longest_canter_sec" integer NOT NULL,
	"transition_count" integer NOT NULL,
	"average_heart_rate_bpm" integer,
	"max_heart_rate_bpm" integer,
	"trim_start_offset_sec" double precision NOT NULL,
	"trim_end_offset_sec" double precision NOT NULL,
	"track_revision" integer NOT NULL,
	"track_chunk_count" integer NOT NULL,
	"is_track_stored" boolean NOT NULL,
	"notes" text NOT NULL,
	"pauses" json NOT NULL,
	"plan_step_ranges" json NOT NULL,
	"gait_segments" json NOT NULL,
	"trimmed_gait_segments" json NOT NULL,
	"route_preview" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_chunks" (
	"session_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"chunk" json NOT NULL,
	CONSTRAINT "track_chunks_session_id_chunk_index_pk" PRIMARY KEY("session_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "calendar_access" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"grantee_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "horse_access" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	"owner_id" uuid NOT NULL,
	"grantee_id" uuid NOT NULL,
	"granted_at" timestamp (3) with time zone,
	"horse_id" uuid NOT NULL,
	"role" text NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "app_store_transactions" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"original_transaction_id" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"grace_period_ends_at" timestamp (3) with time zone,
	"is_revoked" boolean NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"result" jsonb NOT NULL,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint DEFAULT (random() * 9007199254740991)::bigint NOT NULL,
	CONSTRAINT "tombstones_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_events" ADD CONSTRAINT "care_events_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_opponent_id_users_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_challenge_entry_id_challenge_entries_id_fk" FOREIGN KEY ("challenge_entry_id") REFERENCES "public"."challenge_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_reactions" ADD CONSTRAINT "feed_reactions_feed_item_id_feed_items_id_fk" FOREIGN KEY ("feed_item_id") REFERENCES "public"."feed_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_reactions" ADD CONSTRAINT "feed_reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "privacy_offsets" ADD CONSTRAINT "privacy_offsets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_routes" ADD CONSTRAINT "shared_routes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horses" ADD CONSTRAINT "horses_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_results" ADD CONSTRAINT "import_results_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_shares" ADD CONSTRAINT "location_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_templates" ADD CONSTRAINT "plan_templates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_chunks" ADD CONSTRAINT "track_chunks_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_access" ADD CONSTRAINT "calendar_access_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_access" ADD CONSTRAINT "calendar_access_grantee_id_users_id_fk" FOREIGN KEY ("grantee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horse_access" ADD CONSTRAINT "horse_access_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horse_access" ADD CONSTRAINT "horse_access_grantee_id_users_id_fk" FOREIGN KEY ("grantee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horse_access" ADD CONSTRAINT "horse_access_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "app_store_transactions" ADD CONSTRAINT "app_store_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_family_id_index" ON "refresh_tokens" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "care_events_horse_id_index" ON "care_events" USING btree ("horse_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_challenge_id_index" ON "challenge_entries" USING btree ("challenge_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_index" ON "challenge_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenges_creator_id_index" ON "challenges" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "challenges_opponent_id_index" ON "challenges" USING btree ("opponent_id");--> statement-breakpoint
CREATE INDEX "challenges_ends_on_index" ON "challenges" USING btree ("ends_on") WHERE not "challenges"."is_closed";--> statement-breakpoint
CREATE INDEX "feed_items_user_id_occurred_at_id_index" ON "feed_items" USING btree ("user_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "feed_items_session_id_index" ON "feed_items" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "feed_items_horse_id_index" ON "feed_items" USING btree ("horse_id");--> statement-breakpoint
CREATE INDEX "feed_items_challenge_entry_id_index" ON "feed_items" USING btree ("challenge_entry_id");--> statement-breakpoint
CREATE INDEX "feed_reactions_user_id_index" ON "feed_reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_rider_id_index" ON "reports" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "horses_owner_id_index" ON "horses" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "imports_user_id_index" ON "imports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "location_shares_user_id_index" ON "location_shares" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plan_templates_owner_id_index" ON "plan_templates" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "plans_owner_id_index" ON "plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "plans_horse_id_index" ON "plans" USING btree ("horse_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_started_at_index" ON "sessions" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_id_version_index" ON "sessions" USING btree ("user_id","id","version");--> statement-breakpoint
CREATE INDEX "sessions_horse_id_user_id_index" ON "sessions" USING btree ("horse_id","user_id");--> statement-breakpoint
CREATE INDEX "sessions_plan_id_index" ON "sessions" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calendar_access_owner_id_grantee_id_index" ON "calendar_access" USING btree ("owner_id","grantee_id");--> statement-breakpoint
CREATE INDEX "calendar_access_grantee_id_index" ON "calendar_access" USING btree ("grantee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "horse_access_horse_id_grantee_id_role_index" ON "horse_access" USING btree ("horse_id","grantee_id","role") WHERE "horse_access"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "horse_access_grantee_id_index" ON "horse_access" USING btree ("grantee_id");--> statement-breakpoint
CREATE INDEX "horse_access_owner_id_index" ON "horse_access" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "app_store_transactions_original_transaction_id_index" ON "app_store_transactions" USING btree ("original_transaction_id");--> statement-breakpoint
CREATE INDEX "app_store_transactions_user_id_index" ON "app_store_transactions" USING btree ("user_id");