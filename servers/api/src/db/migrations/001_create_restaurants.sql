-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The upload, or the last time that a restaurant dropped the photo. Clean-up counts from here.
  last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE photo_files (
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  size text NOT NULL CHECK (size IN ('thumbnail', 'card', 'full')),
  jpeg bytea NOT NULL,
  PRIMARY KEY (photo_id, size)
);
-- JPEG data does not compress further.
ALTER TABLE photo_files ALTER COLUMN jpeg SET STORAGE EXTERNAL;

CREATE TABLE restaurants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  status text NOT NULL CHECK (status IN ('draft', 'published', 'unpublished')),
  name text NOT NULL CHECK (btrim(name) <> ''),
  name_greek text,
  region text CHECK (region IN ('chania', 'rethymno', 'heraklion', 'lasithi')),
  area text NOT NULL,
  area_greek text,
  address text NOT NULL,
  address_greek text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  cuisines text[] NOT NULL CHECK (cuisines <@ ARRAY[
    'cretan', 'seafood', 'grill', 'meze', 'greek', 'modernGreek', 'italian', 'international', 'cafe'
  ]),
  price_level smallint CHECK (price_level BETWEEN 1 AND 4),
  season_months integer[] NOT NULL
    CHECK (cardinality(season_months) > 0 AND season_months <@ ARRAY[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]),
  hours jsonb NOT NULL CHECK (jsonb_typeof(hours) = 'array'),
  closed_date_ranges jsonb NOT NULL CHECK (jsonb_typeof(closed_date_ranges) = 'array'),
  features text[] NOT NULL CHECK (features <@ ARRAY[
    'parking', 'nonSmoking', 'outdoorSeating', 'seaView', 'vegetarianOptions', 'wheelchairAccess',
    'veganOptions', 'cashOnly', 'bookingAdvised', 'dirtRoadAccess'
  ]),
  phone text,
  website text CHECK (website ~ '^https?://'),
  facebook text CHECK (facebook ~ '^https?://'),
  email text,
  description text,
  description_greek text,
  photo_ids uuid[] NOT NULL,
  menu jsonb NOT NULL CHECK (jsonb_typeof(menu) = 'array'),
  menu_image_ids uuid[] NOT NULL,
  row_version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT restaurants_coordinates_paired CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT restaurants_published_complete CHECK (
    status <> 'published' OR (
      num_nulls(region, lat, lng, price_level) = 0
      AND lat BETWEEN 34.8 AND 35.7
      AND lng BETWEEN 23.4 AND 26.4
      AND cardinality(cuisines) > 0
      AND cardinality(photo_ids) > 0
    )
  )
);

-- Array elements cannot have foreign keys, so a trigger mirrors photo_ids and menu_image_ids here.
CREATE TABLE restaurant_photos (
  restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos,
  PRIMARY KEY (restaurant_id, photo_id)
);
CREATE INDEX ON restaurant_photos (photo_id);

CREATE FUNCTION sync_restaurant_photos() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  current_photo_ids uuid[] := NEW.photo_ids || NEW.menu_image_ids;
BEGIN
  DELETE FROM restaurant_photos WHERE restaurant_id = NEW.id AND photo_id <> ALL (current_photo_ids);
  INSERT INTO restaurant_photos SELECT NEW.id, unnest(current_photo_ids) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_restaurant_photos AFTER INSERT OR UPDATE OF photo_ids, menu_image_ids ON restaurants
  FOR EACH ROW EXECUTE FUNCTION sync_restaurant_photos();

CREATE FUNCTION record_photo_use() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photos SET last_used_at = now() WHERE id = OLD.photo_id;
  RETURN NULL;
END $$;

CREATE TRIGGER record_photo_use AFTER DELETE ON restaurant_photos
  FOR EACH ROW EXECUTE FUNCTION record_photo_use();

-- Each API instance compares these versions with those of its cache. They are random rather than
-- counters, so that a restored database never repeats a version with other content.
CREATE TABLE table_versions (
  table_name text PRIMARY KEY,
  version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO table_versions (table_name) VALUES ('restaurants');

-- Runs before the statement, so that writers queue on this one row and cannot deadlock on others.
CREATE FUNCTION renew_table_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE table_versions SET version = gen_random_uuid() WHERE table_name = TG_TABLE_NAME;
  RETURN NULL;
END $$;

CREATE TRIGGER renew_table_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON restaurants
  FOR EACH STATEMENT EXECUTE FUNCTION renew_table_version();
