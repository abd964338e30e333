-- Up Migration

CREATE TABLE suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_hash sha256_hex NOT NULL,
  name text NOT NULL CHECK (btrim(name) <> ''),
  town text NOT NULL,
  cuisine text,
  note text,
  contact text,
  -- Set when the suggestion reports a mistake in a listed restaurant.
  restaurant_id uuid REFERENCES restaurants,
  mistake_type text CHECK (mistake_type IN ('wrongHours', 'closed', 'wrongPosition')),
  status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'accepted', 'rejected')),
  -- The restaurant that Accept opened.
  accepted_restaurant_id uuid REFERENCES restaurants ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Orders the suggestions of one millisecond.
  sequence_number integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  CHECK (accepted_restaurant_id IS NULL OR status = 'accepted')
);
CREATE INDEX ON suggestions (device_hash);
CREATE INDEX ON suggestions (created_at) WHERE status = 'new';

-- Kept apart from suggestions, so that deleting a device's data does not reset its daily limit.
CREATE TABLE suggestion_counts (
  device_hash sha256_hex NOT NULL,
  island_date date NOT NULL,
  suggestion_count integer NOT NULL CHECK (suggestion_count > 0),
  PRIMARY KEY (device_hash, island_date)
);
