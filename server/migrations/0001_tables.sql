CREATE TYPE "public"."denial_reason" AS ENUM('invalid_token', 'token_expired', 'token_not_yet_valid', 'not_active', 'not_started', 'ended', 'wrong_facility', 'facility_closed', 'outside_slot', 'already_entered');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('fr', 'ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('system', 'light', 'dark');--> statement-breakpoint
CREATE TYPE "public"."challenge_purpose" AS ENUM('sign_up', 'sign_in', 'contact');--> statement-breakpoint
CREATE TYPE "public"."relation" AS ENUM('self', 'spouse', 'child', 'other');--> statement-breakpoint
CREATE TYPE "public"."invoice_kind" AS ENUM('invoice', 'receipt', 'credit_note');--> statement-breakpoint
CREATE TYPE "public"."order_failure" AS ENUM('cancelled', 'declined', 'processor_unavailable');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('created', 'pending', 'paid', 'failed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('card', 'counter');--> statement-breakpoint
CREATE TYPE "public"."processor" AS ENUM('cmi', 'fatourati');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('applied', 'to_return', 'returned');--> statement-breakpoint
CREATE TYPE "public"."tender" AS ENUM('cmi', 'fatourati', 'cash', 'free');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('cashier', 'guard', 'manager', 'admin');--> statement-breakpoint
CREATE TYPE "public"."subscription_state" AS ENUM('pending_payment', 'active', 'cancelled');--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"name" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "gates_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "visits_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"scanner_id" uuid NOT NULL,
	"scan_id" text NOT NULL,
	"facility_id" uuid NOT NULL,
	"subscription_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"day" date NOT NULL,
	"hour" smallint NOT NULL,
	"reason" "denial_reason",
	"session" uuid,
	CONSTRAINT "visits_pkey" PRIMARY KEY("scanner_id","scan_id"),
	CONSTRAINT "visits_refusal_is_free" CHECK (reason is null or session is null)
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"phone_confirmed" boolean DEFAULT false NOT NULL,
	"birth_date" date NOT NULL,
	"password_hash" text NOT NULL,
	"theme" "theme" DEFAULT 'system' NOT NULL,
	"language" "language" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "member_sessions" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "challenge_purpose" NOT NULL,
	"contact" text NOT NULL,
	"language" "language" NOT NULL,
	"account_id" uuid,
	"applicant" jsonb,
	"code_hash" text,
	"tries_left" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "challenges_applicant" CHECK ((purpose = 'sign_up') = (applicant is not null)),
	CONSTRAINT "challenges_account" CHECK ((purpose = 'contact') = (account_id is not null)),
	CONSTRAINT "challenges_tries" CHECK (tries_left >= 0)
);
--> statement-breakpoint
CREATE TABLE "beneficiaries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"full_name" text NOT NULL,
	"search_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"relation" "relation" NOT NULL,
	"phone" text,
	"photo_set_at" timestamp with time zone,
	"identity_changed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"beneficiary_id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"names" jsonb NOT NULL,
	"icon" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_revision" (
	"revision" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reasons" jsonb NOT NULL,
	CONSTRAINT "closures_in_order" CHECK (start_date <= end_date)
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"names" jsonb NOT NULL,
	"city_names" jsonb NOT NULL,
	"address" jsonb,
	"phone" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"opening_hours" jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "facilities_on_earth" CHECK (abs(lat) <= 90 and abs(lng) <= 180)
);
--> statement-breakpoint
CREATE TABLE "plan_slots" (
	"plan_id" uuid NOT NULL,
	"slot_id" uuid NOT NULL,
	CONSTRAINT "plan_slots_pkey" PRIMARY KEY("plan_id","slot_id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	"names" jsonb NOT NULL,
	"duration_months" smallint NOT NULL,
	"slots_per_week" smallint NOT NULL,
	"price_bands" jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "plans_duration" CHECK (duration_months in (1, 3, 12)),
	CONSTRAINT "plans_slots_per_week" CHECK (slots_per_week >= 0)
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"titles" jsonb NOT NULL,
	"percent_off" smallint NOT NULL,
	"code" text,
	"facility_ids" uuid[] NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "promotions_percent" CHECK (percent_off between 1 and 100),
	CONSTRAINT "promotions_in_order" CHECK (valid_from <= valid_to)
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	"weekday" smallint NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"capacity" integer NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "slots_weekday" CHECK (weekday between 0 and 6),
	CONSTRAINT "slots_in_order" CHECK (start_time < end_time),
	CONSTRAINT "slots_capacity" CHECK (capacity >= 0)
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"series" text PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"kind" "invoice_kind" NOT NULL,
	"order_id" uuid NOT NULL,
	"subscription_id" uuid,
	"facility_id" uuid NOT NULL,
	"staff_id" uuid,
	"tender" "tender" NOT NULL,
	"amount" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"issued_on" date NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "invoices_number_unique" UNIQUE("number"),
	CONSTRAINT "invoices_amount" CHECK (amount >= 0),
	CONSTRAINT "invoices_refund" CHECK ((kind = 'credit_note') = (subscription_id is not null))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"subject_id" uuid PRIMARY KEY NOT NULL,
	"queued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"staff_id" uuid,
	"idempotency_key" text NOT NULL,
	"request_fingerprint" text NOT NULL,
	"facility_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"promotion_id" uuid,
	"promotion" jsonb,
	"subtotal" integer NOT NULL,
	"total" integer NOT NULL,
	"method" "payment_method" NOT NULL,
	"processor" "processor",
	"status" "order_status" NOT NULL,
	"failure_reason" "order_failure",
	"payment_code" text,
	"page_key" text,
	"processor_ref" text,
	"fatourati" jsonb,
	"language" "language" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_total" CHECK (total between 0 and subtotal),
	CONSTRAINT "orders_processor" CHECK ((method = 'card') = (processor is not null)),
	CONSTRAINT "orders_failure" CHECK ((status = 'failed') = (failure_reason is not null))
);
--> statement-breakpoint
CREATE TABLE "cmi_attempts" (
	"oid" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"ok_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"tender" "tender" NOT NULL,
	"external_id" text NOT NULL,
	"amount" integer NOT NULL,
	"state" "payment_state" NOT NULL,
	"cashier_id" uuid,
	"received_at" timestamp with time zone NOT NULL,
	"returned_at" timestamp with time zone,
	CONSTRAINT "payments_amount" CHECK (amount >= 0)
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"facility_id" uuid,
	"subject_id" uuid,
	"facts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"facility_id" uuid,
	"kind" text NOT NULL,
	"mode" text NOT NULL,
	"file_name" text NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"percent" smallint DEFAULT 0 NOT NULL,
	"report" jsonb,
	"subscription_ids" uuid[],
	"created_at" timestamp with time zone NOT NULL,
	"heard_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_password_links" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_password_links_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"facility_id" uuid,
	"password_hash" text,
	"language" "language" DEFAULT 'fr' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"disabled_at" timestamp with time zone,
	CONSTRAINT "staff_email_unique" UNIQUE("email"),
	CONSTRAINT "staff_bound" CHECK ((role = 'admin') = (facility_id is null))
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_mismatches" (
	"key" text PRIMARY KEY NOT NULL,
	"count" smallint NOT NULL,
	"last_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"subscription_id" uuid NOT NULL,
	"slot_id" uuid NOT NULL,
	"beneficiary_id" uuid NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	CONSTRAINT "seats_pkey" PRIMARY KEY("subscription_id","slot_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"account_id" uuid,
	"beneficiary_id" uuid,
	"on_site_person_id" uuid,
	"order_id" uuid,
	"line_number" smallint DEFAULT 0 NOT NULL,
	"facility_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"slot_ids" uuid[] NOT NULL,
	"status" "subscription_state" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"band" jsonb NOT NULL,
	"age" smallint NOT NULL,
	"priced_on" date NOT NULL,
	"price" integer NOT NULL,
	"renewed_from_id" uuid,
	"chain_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_reference" UNIQUE("reference"),
	CONSTRAINT "subscriptions_in_order" CHECK (start_date <= end_date),
	CONSTRAINT "subscriptions_price" CHECK (price >= 0)
);
--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_sessions" ADD CONSTRAINT "member_sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "beneficiaries" ADD CONSTRAINT "beneficiaries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_beneficiary_id_beneficiaries_id_fk" FOREIGN KEY ("beneficiary_id") REFERENCES "public"."beneficiaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_slots" ADD CONSTRAINT "plan_slots_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_promotion_id_promotions_id_fk" FOREIGN KEY ("promotion_id") REFERENCES "public"."promotions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cmi_attempts" ADD CONSTRAINT "cmi_attempts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_cashier_id_staff_id_fk" FOREIGN KEY ("cashier_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_password_links" ADD CONSTRAINT "staff_password_links_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_beneficiary_id_beneficiaries_id_fk" FOREIGN KEY ("beneficiary_id") REFERENCES "public"."beneficiaries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_on_site_person_id_beneficiaries_id_fk" FOREIGN KEY ("on_site_person_id") REFERENCES "public"."beneficiaries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_renewed_from_id_subscriptions_id_fk" FOREIGN KEY ("renewed_from_id") REFERENCES "public"."subscriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_entry" ON "visits" USING btree ("subscription_id","day","session");--> statement-breakpoint
CREATE INDEX "visits_by_hour" ON "visits" USING btree ("day","facility_id","hour") WHERE session is not null;--> statement-breakpoint
CREATE INDEX "accounts_phone" ON "accounts" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_confirmed_phone" ON "accounts" USING btree ("phone") WHERE phone_confirmed;--> statement-breakpoint
CREATE INDEX "member_sessions_account" ON "member_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "challenges_account" ON "challenges" USING btree ("account_id") WHERE account_id is not null;--> statement-breakpoint
CREATE INDEX "beneficiaries_account" ON "beneficiaries" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "beneficiaries_one_self" ON "beneficiaries" USING btree ("account_id") WHERE relation = 'self';--> statement-breakpoint
CREATE INDEX "beneficiaries_name" ON "beneficiaries" USING gin (search_name gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "beneficiaries_phone" ON "beneficiaries" USING btree ("phone") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "beneficiaries_on_site" ON "beneficiaries" USING btree ("search_name","birth_date") WHERE account_id is null;--> statement-breakpoint
CREATE INDEX "closures_facility" ON "closures" USING btree ("facility_id","end_date");--> statement-breakpoint
CREATE INDEX "plan_slots_slot" ON "plan_slots" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "plans_facility" ON "plans" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "slots_facility" ON "slots" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "invoices_order" ON "invoices" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_each" ON "invoices" USING btree ("order_id","kind") WHERE kind <> 'credit_note';--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_refund" ON "invoices" USING btree ("subscription_id",(staff_id is null)) WHERE subscription_id is not null;--> statement-breakpoint
CREATE INDEX "invoices_takings" ON "invoices" USING btree ("issued_on","facility_id","tender","kind","staff_id","amount") WHERE kind <> 'invoice';--> statement-breakpoint
CREATE UNIQUE INDEX "orders_account_key" ON "orders" USING btree ("account_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_staff_key" ON "orders" USING btree ("staff_id","idempotency_key") WHERE staff_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_payment_code" ON "orders" USING btree ("payment_code") WHERE payment_code is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_page_key" ON "orders" USING btree ("page_key") WHERE page_key is not null;--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("expires_at") WHERE status in ('created', 'pending');--> statement-breakpoint
CREATE INDEX "orders_promotion" ON "orders" USING btree ("promotion_id") WHERE promotion_id is not null;--> statement-breakpoint
CREATE INDEX "orders_plan" ON "orders" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_once" ON "payments" USING btree ("order_id","tender","external_id","amount");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_applied" ON "payments" USING btree ("order_id") WHERE state = 'applied';--> statement-breakpoint
CREATE INDEX "payments_unapplied" ON "payments" USING btree ("received_at") WHERE state <> 'applied';--> statement-breakpoint
CREATE INDEX "audit_entries_at" ON "audit_entries" USING btree ("at");--> statement-breakpoint
CREATE INDEX "audit_entries_action" ON "audit_entries" USING btree ("action");--> statement-breakpoint
CREATE INDEX "audit_entries_facility" ON "audit_entries" USING btree ("facility_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_staff" ON "audit_entries" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "staff_sessions_staff" ON "staff_sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "seats_held" ON "seats" USING btree ("slot_id","held_until","beneficiary_id");--> statement-breakpoint
CREATE INDEX "subscriptions_account" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "subscriptions_beneficiary" ON "subscriptions" USING btree ("beneficiary_id");--> statement-breakpoint
CREATE INDEX "subscriptions_on_site" ON "subscriptions" USING btree ("on_site_person_id") WHERE on_site_person_id is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_order" ON "subscriptions" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "subscriptions_chain" ON "subscriptions" USING btree ("chain_id");--> statement-breakpoint
CREATE INDEX "subscriptions_plan" ON "subscriptions" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "subscriptions_facility" ON "subscriptions" USING btree ("facility_id","end_date");--> statement-breakpoint
CREATE INDEX "subscriptions_ending" ON "subscriptions" USING btree ("end_date") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "subscriptions_unseated" ON "subscriptions" USING gin ("slot_ids") WITH (fastupdate=false) WHERE status = 'cancelled' or beneficiary_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_one_successor" ON "subscriptions" USING btree ("renewed_from_id") WHERE renewed_from_id is not null and status <> 'cancelled';