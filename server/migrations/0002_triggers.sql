-- Seats follow their subscription, so no code path can forget to take or free them.
CREATE FUNCTION follow_subscriptions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- Only the ids: a cascade can leave two versions of one row in `changed`.
  ids uuid[] := ARRAY(SELECT id FROM changed);
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM seats WHERE subscription_id = ANY (ids);
  END IF;
  INSERT INTO seats (subscription_id, slot_id, beneficiary_id, held_until)
  SELECT id, unnest(slot_ids), beneficiary_id, held_until
  FROM subscriptions
  WHERE id = ANY (ids) AND status <> 'cancelled' AND beneficiary_id IS NOT NULL;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER seats_on_insert AFTER INSERT ON subscriptions
REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_subscriptions();
--> statement-breakpoint
CREATE TRIGGER seats_on_update AFTER UPDATE ON subscriptions
REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION follow_subscriptions();
--> statement-breakpoint

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % never change', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER invoices_never_change BEFORE UPDATE OR DELETE ON invoices
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

-- Each server process keeps the public lists until this revision changes.
INSERT INTO catalogue_revision VALUES (gen_random_uuid());
--> statement-breakpoint
CREATE FUNCTION revise_catalogue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue_revision SET revision = gen_random_uuid();
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON activities
FOR EACH STATEMENT EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint
CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON facilities
FOR EACH STATEMENT EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint
CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON closures
FOR EACH STATEMENT EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint
CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON plans
FOR EACH STATEMENT EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint
CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON promotions
FOR EACH STATEMENT EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint

CREATE TRIGGER audit_entries_never_change BEFORE UPDATE OR DELETE ON audit_entries
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

-- No order and no payment commits if it leaves one of its slots over capacity.
-- An order is checked as it commits, so it holds the slots' locks for no round
-- trip. Taking them in one order rules out deadlock.
CREATE FUNCTION refuse_oversell() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sold_order uuid := to_jsonb(NEW) ->> TG_ARGV[0];
  sold_at timestamptz := to_jsonb(NEW) ->> TG_ARGV[1];
  sold_slots uuid[] := ARRAY(SELECT unnest(slot_ids) FROM subscriptions WHERE order_id = sold_order);
BEGIN
  PERFORM FROM slots WHERE id = ANY (sold_slots) ORDER BY id FOR NO KEY UPDATE;
  PERFORM FROM slots WHERE id = ANY (sold_slots) AND capacity < (
    SELECT count(DISTINCT beneficiary_id) FROM seats WHERE slot_id = slots.id AND held_until > sold_at
  );
  IF FOUND THEN
    RAISE check_violation USING MESSAGE = 'A slot is over capacity', CONSTRAINT = 'slots_not_oversold';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER slots_not_oversold AFTER INSERT ON orders
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION refuse_oversell('id', 'created_at');
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER slots_not_oversold AFTER INSERT ON payments
FOR EACH ROW WHEN (NEW.state = 'applied') EXECUTE FUNCTION refuse_oversell('order_id', 'received_at');
