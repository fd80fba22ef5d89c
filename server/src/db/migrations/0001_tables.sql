CREATE TYPE "public"."sign_in_attempt_kind" AS ENUM('code_request', 'wrong_code');--> statement-breakpoint
CREATE TYPE "public"."booking_state" AS ENUM('confirmed', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."unlock_result" AS ENUM('ok', 'denied', 'lock_error');--> statement-breakpoint
CREATE TYPE "public"."guest_pass_state" AS ENUM('active', 'checked_in', 'revoked', 'expired');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('bookingReminder', 'guestArrived', 'eventToday', 'membershipEnding');--> statement-breakpoint
CREATE TYPE "public"."scan_kind" AS ENUM('member', 'guest', 'ticket');--> statement-breakpoint
CREATE TYPE "public"."scan_method" AS ENUM('scan', 'manual', 'override');--> statement-breakpoint
CREATE TYPE "public"."scan_result" AS ENUM('ok', 'already_used', 'invalid', 'expired', 'not_allowed');--> statement-breakpoint
CREATE TYPE "public"."performer_role" AS ENUM('dj', 'instructor');--> statement-breakpoint
CREATE TYPE "public"."order_state" AS ENUM('pending', 'paid', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."refund_state" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."ticket_state" AS ENUM('valid', 'used', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'staff', 'admin');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('pending', 'active', 'suspended', 'expired');--> statement-breakpoint
CREATE TABLE "audit_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"admin_id" uuid,
	"user_id" uuid,
	"description" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"ip_address" text NOT NULL,
	"kind" "sign_in_attempt_kind" NOT NULL,
	"code_id" bigint,
	"is_reset" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"studio_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"state" "booking_state" DEFAULT 'confirmed' NOT NULL,
	"cancellation_reason" text,
	"idempotency_key" uuid,
	CONSTRAINT "bookings_positive_duration" CHECK (starts_at < ends_at)
);
--> statement-breakpoint
CREATE TABLE "studio_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "studio_closures_positive_duration" CHECK (starts_at < ends_at)
);
--> statement-breakpoint
CREATE TABLE "studios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"door_id" uuid NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "doors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lock_device_id" text NOT NULL,
	"disabled_reason" text,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "unlock_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"result" "unlock_result" NOT NULL,
	"reason" text NOT NULL,
	"is_pending" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guest_passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"host_id" uuid NOT NULL,
	"guest_name" text NOT NULL,
	"visit_date" date NOT NULL,
	"note" text,
	"code" text NOT NULL,
	"state" "guest_pass_state" DEFAULT 'active' NOT NULL,
	"checked_in_at" timestamp (3) with time zone,
	"checked_in_by" uuid,
	"idempotency_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guest_passes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"data" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enqueued_reminders" (
	"kind" "notification_kind" NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_time" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enqueued_reminders_pkey" PRIMARY KEY("subject_id","user_id","kind","subject_time")
);
--> statement-breakpoint
CREATE TABLE "scan_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"kind" "scan_kind",
	"subject_id" uuid,
	"user_id" uuid,
	"result" "scan_result" NOT NULL,
	"reason" text NOT NULL,
	"is_warning" boolean DEFAULT false NOT NULL,
	"first_used_at" timestamp (3) with time zone,
	"method" "scan_method" DEFAULT 'scan' NOT NULL,
	"idempotency_key" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"role" "performer_role" NOT NULL,
	"performer_name" text NOT NULL,
	"room" text NOT NULL,
	"graphic_id" uuid
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"price_cents" integer NOT NULL,
	"capacity" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"image_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "events_within_capacity" CHECK (sold >= 0 and held >= 0 and sold + held <= capacity)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"payment_intent_id" text,
	"state" "order_state" NOT NULL,
	"checkout_url" text,
	"hold_expires_at" timestamp (3) with time zone,
	"failure_message" text,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"is_complimentary" boolean DEFAULT false NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"refund_id" uuid,
	"refund_state" "refund_state",
	"refund_failure_message" text,
	"idempotency_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "orders_payment_intent_id_unique" UNIQUE("payment_intent_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"secret" text NOT NULL,
	"state" "ticket_state" DEFAULT 'valid' NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tiers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"privileges" text[] NOT NULL,
	"guest_passes_per_month" integer NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"access_hours" jsonb NOT NULL,
	"requires_booking_for_door_ids" uuid[] NOT NULL,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text DEFAULT '' NOT NULL,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"tier_id" uuid,
	"status" "user_status" DEFAULT 'pending' NOT NULL,
	"expires_at" date,
	"qr_secret" text NOT NULL,
	"push_token" text,
	"push_session_id" uuid,
	"notification_settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(trim(display_name || ' ' || coalesce(email, '')))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "studio_closures" ADD CONSTRAINT "studio_closures_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "studios" ADD CONSTRAINT "studios_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlock_logs" ADD CONSTRAINT "unlock_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlock_logs" ADD CONSTRAINT "unlock_logs_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_passes" ADD CONSTRAINT "guest_passes_checked_in_by_users_id_fk" FOREIGN KEY ("checked_in_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_logs" ADD CONSTRAINT "scan_logs_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_graphic_id_images_id_fk" FOREIGN KEY ("graphic_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_tier_id_tiers_id_fk" FOREIGN KEY ("tier_id") REFERENCES "public"."tiers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_logs_at_id_index" ON "audit_logs" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_logs_user_id_at_id_index" ON "audit_logs" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_email_at_index" ON "sign_in_attempts" USING btree ("email","at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_ip_address_at_index" ON "sign_in_attempts" USING btree ("ip_address","at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "bookings_user_id_ends_at_index" ON "bookings" USING btree ("user_id","ends_at");--> statement-breakpoint
CREATE INDEX "bookings_starts_at_id_index" ON "bookings" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_studio_id_starts_at_id_index" ON "bookings" USING btree ("studio_id","starts_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_user_id_idempotency_key_index" ON "bookings" USING btree ("user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "studio_closures_studio_id_ends_at_starts_at_index" ON "studio_closures" USING btree ("studio_id","ends_at","starts_at");--> statement-breakpoint
CREATE INDEX "unlock_logs_at_id_index" ON "unlock_logs" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "unlock_logs_user_id_at_id_index" ON "unlock_logs" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "unlock_logs_door_id_at_id_index" ON "unlock_logs" USING btree ("door_id","at","id");--> statement-breakpoint
CREATE INDEX "unlock_logs_result_at_id_index" ON "unlock_logs" USING btree ("result","at","id");--> statement-breakpoint
CREATE INDEX "unlock_logs_door_id_result_at_id_index" ON "unlock_logs" USING btree ("door_id","result","at","id") WHERE result <> 'ok';--> statement-breakpoint
CREATE UNIQUE INDEX "unlock_logs_user_id_door_id_index" ON "unlock_logs" USING btree ("user_id","door_id") WHERE is_pending;--> statement-breakpoint
CREATE INDEX "guest_passes_host_id_created_at_index" ON "guest_passes" USING btree ("host_id","created_at");--> statement-breakpoint
CREATE INDEX "guest_passes_host_id_visit_date_created_at_id_index" ON "guest_passes" USING btree ("host_id","visit_date","created_at","id");--> statement-breakpoint
CREATE INDEX "guest_passes_visit_date_index" ON "guest_passes" USING btree ("visit_date");--> statement-breakpoint
CREATE UNIQUE INDEX "guest_passes_host_id_idempotency_key_index" ON "guest_passes" USING btree ("host_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "enqueued_reminders_subject_time_index" ON "enqueued_reminders" USING btree ("subject_time");--> statement-breakpoint
CREATE INDEX "scan_logs_at_id_index" ON "scan_logs" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "scan_logs_user_id_at_id_index" ON "scan_logs" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "scan_logs_staff_id_at_id_index" ON "scan_logs" USING btree ("staff_id","at","id");--> statement-breakpoint
CREATE INDEX "scan_logs_kind_at_id_index" ON "scan_logs" USING btree ("kind","at","id");--> statement-breakpoint
CREATE INDEX "scan_logs_result_at_id_index" ON "scan_logs" USING btree ("result","at","id") WHERE result <> 'ok';--> statement-breakpoint
CREATE INDEX "scan_logs_refusal_index" ON "scan_logs" USING btree ("at","id") WHERE result <> 'ok';--> statement-breakpoint
CREATE INDEX "scan_logs_method_at_id_index" ON "scan_logs" USING btree ("method","at","id") WHERE method <> 'scan';--> statement-breakpoint
CREATE INDEX "scan_logs_refusal_kind_index" ON "scan_logs" USING btree ("kind","at","id") WHERE result <> 'ok';--> statement-breakpoint
CREATE INDEX "scan_logs_refusal_method_index" ON "scan_logs" USING btree ("method","at","id") WHERE result <> 'ok' and method <> 'scan';--> statement-breakpoint
CREATE UNIQUE INDEX "scan_logs_staff_id_idempotency_key_index" ON "scan_logs" USING btree ("staff_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "schedule_slots_date_start_id_index" ON "schedule_slots" USING btree ("date","start","id");--> statement-breakpoint
CREATE INDEX "events_starts_at_id_index" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "events_title_trigram_index" ON "events" USING gin (normalize_search_text(title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "orders_event_id_created_at_id_index" ON "orders" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_user_id_created_at_id_index" ON "orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_created_at_id_index" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "orders_next_poll_at_index" ON "orders" USING btree ("next_poll_at") WHERE next_poll_at is not null;--> statement-breakpoint
CREATE INDEX "orders_failed_refund_index" ON "orders" USING btree ("created_at","id") WHERE refund_failure_message is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_event_id_user_id_index" ON "orders" USING btree ("event_id","user_id") WHERE state = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "orders_user_id_idempotency_key_index" ON "orders" USING btree ("user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "tickets_order_id_index" ON "tickets" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "tickets_event_id_index" ON "tickets" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "tickets_owner_id_index" ON "tickets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "users_search_text_id_index" ON "users" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "users_search_trigram_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_status_search_text_id_index" ON "users" USING btree ("status","search_text","id");--> statement-breakpoint
CREATE INDEX "users_status_expires_at_id_index" ON "users" USING btree ("status","expires_at","id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE role = 'admin';--> statement-breakpoint
CREATE INDEX "users_push_token_index" ON "users" USING btree ("push_token") WHERE push_token is not null;