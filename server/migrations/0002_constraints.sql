ALTER TABLE appointments ADD CONSTRAINT appointments_no_overlap
  EXCLUDE USING gist (staff_user_id WITH =, tstzrange(start, "end") WITH &&)
  WHERE (status IN ('pending_payment', 'confirmed'));--> statement-breakpoint
-- Counters need not survive a crash, and an unlogged write waits for no disk flush.
ALTER TABLE rate_limits SET UNLOGGED;--> statement-breakpoint

-- One index for each sort of GET /businesses. The expressions must equal those
-- in features/discovery.
CREATE INDEX businesses_coordinate_index ON businesses (lat, lng)
  WHERE is_listed;--> statement-breakpoint
CREATE INDEX businesses_price_index ON businesses (min_price_cents, lat, lng)
  WHERE is_listed;--> statement-breakpoint
CREATE INDEX businesses_rating_index
  ON businesses ((-rating_sum::float8 / greatest(rating_count, 1)), (-rating_count), lat, lng)
  WHERE is_listed;--> statement-breakpoint
CREATE INDEX users_handle_prefix_index ON users (handle text_pattern_ops);--> statement-breakpoint

-- Only search reads these columns, so the Drizzle schema omits them.
ALTER TABLE services ADD COLUMN search_vector tsvector
  GENERATED ALWAYS AS (build_search_vector(name)) STORED;--> statement-breakpoint
ALTER TABLE users ADD COLUMN search_vector tsvector
  GENERATED ALWAYS AS (build_search_vector(handle || ' ' || display_name)) STORED;--> statement-breakpoint
CREATE INDEX users_search_index ON users USING gin (search_vector)
  WITH (fastupdate = false);--> statement-breakpoint

CREATE FUNCTION get_category_keywords(business_category category) RETURNS text
LANGUAGE sql STABLE
RETURN business_category::text || ' ' || CASE business_category
  WHEN 'hair' THEN 'salon haircut hairdresser stylist'
  WHEN 'barber' THEN 'shop barbershop haircut'
  WHEN 'nails' THEN 'salon'
  WHEN 'brows_lashes' THEN 'and eyebrows eyelashes'
  WHEN 'makeup' THEN 'make up artist'
  WHEN 'tattoo' THEN 'artist parlor'
  WHEN 'piercing' THEN 'piercer'
  WHEN 'massage_spa' THEN 'and'
  ELSE ''
END;--> statement-breakpoint

CREATE FUNCTION refresh_search_documents(business_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  -- Lock first, so that the next statement sees a concurrent transaction's changes.
  PERFORM FROM businesses WHERE id = ANY (business_ids) ORDER BY id FOR NO KEY UPDATE;

  INSERT INTO search_documents AS document (business_id, lat, lng, name_vector, full_vector)
  SELECT id, lat, lng, build_search_vector(name), build_search_vector(concat_ws(' ',
    name,
    (SELECT string_agg(get_category_keywords(category), ' ') FROM unnest(categories) AS category),
    (SELECT string_agg(services.name, ' ') FROM services WHERE business_id = businesses.id AND active),
    (
      SELECT string_agg(display_name, ' ')
      FROM team_members JOIN users ON users.id = user_id
      WHERE business_id = businesses.id AND status = 'active' AND suspended_at IS NULL
    )
  ))
  FROM businesses
  WHERE id = ANY (business_ids)
  ON CONFLICT (business_id) DO UPDATE
  SET lat = excluded.lat, lng = excluded.lng,
    name_vector = excluded.name_vector, full_vector = excluded.full_vector
  WHERE document IS DISTINCT FROM excluded;
END
$$;--> statement-breakpoint

CREATE FUNCTION handle_search_source_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'businesses' THEN
      PERFORM refresh_search_documents(ARRAY[NEW.id]);
    WHEN 'users' THEN
      PERFORM refresh_search_documents(ARRAY(
        SELECT business_id FROM team_members WHERE user_id = NEW.id AND status = 'active'
      ));
    ELSE
      PERFORM refresh_search_documents(ARRAY(SELECT DISTINCT business_id FROM changed_rows));
  END CASE;
  RETURN NULL;
END
$$;--> statement-breakpoint

CREATE TRIGGER businesses_search_change AFTER INSERT OR UPDATE OF name, categories, lat, lng ON businesses
  FOR EACH ROW EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER users_search_change AFTER UPDATE OF display_name, suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
-- A trigger with a transition table takes only one event.
CREATE TRIGGER services_search_insert AFTER INSERT ON services
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER services_search_update AFTER UPDATE ON services
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER services_search_delete AFTER DELETE ON services
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER team_members_search_insert AFTER INSERT ON team_members
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER team_members_search_update AFTER UPDATE ON team_members
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();--> statement-breakpoint
CREATE TRIGGER team_members_search_delete AFTER DELETE ON team_members
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION handle_search_source_change();
