-- Up Migration

CREATE DOMAIN flag_reason AS text CHECK (VALUE IN ('link', 'obscenity'));

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  device_hash sha256_hex NOT NULL,
  author_name text NOT NULL CHECK (char_length(author_name) BETWEEN 2 AND 30),
  rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) BETWEEN 10 AND 1000),
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'flagged', 'removed')),
  flag_reason flag_reason CHECK (flag_reason IS NULL OR status = 'flagged'),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  -- Orders the reviews of one millisecond.
  sequence_number integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  UNIQUE (device_hash, restaurant_id)
);
CREATE INDEX ON reviews (restaurant_id, created_at DESC, sequence_number DESC) WHERE status = 'visible';
CREATE INDEX ON reviews (created_at) WHERE status = 'flagged';

CREATE TABLE review_flags (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  device_hash sha256_hex NOT NULL,
  -- Set when an editor restores the review. The row stays so that the device cannot flag it again.
  is_dismissed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (review_id, device_hash)
);
CREATE INDEX ON review_flags (device_hash);

-- What remains of a hidden review that its author deleted, so that reposting does not bypass moderation.
CREATE TABLE review_tombstones (
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  device_hash sha256_hex NOT NULL,
  status text NOT NULL CHECK (status IN ('flagged', 'removed')),
  flag_reason flag_reason,
  PRIMARY KEY (device_hash, restaurant_id)
);

CREATE TABLE blocked_authors (
  device_hash sha256_hex PRIMARY KEY,
  author_name text,
  blocked_at timestamptz(3) NOT NULL DEFAULT now()
);
