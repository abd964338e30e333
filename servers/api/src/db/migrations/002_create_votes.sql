-- Up Migration

CREATE DOMAIN sha256_hex AS text CHECK (VALUE ~ '^[0-9a-f]{64}$');

CREATE TABLE votes (
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  device_hash sha256_hex NOT NULL,
  value text NOT NULL CHECK (value IN ('like', 'dislike')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (restaurant_id, device_hash)
);
CREATE INDEX ON votes (device_hash);

-- Written only by the trigger below, so the counts always equal the rows of votes.
CREATE TABLE vote_counts (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  like_count integer NOT NULL CHECK (like_count >= 0),
  dislike_count integer NOT NULL CHECK (dislike_count >= 0)
);

CREATE FUNCTION update_vote_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    UPDATE vote_counts
    SET like_count = like_count - (OLD.value = 'like')::integer,
        dislike_count = dislike_count - (OLD.value = 'dislike')::integer
    WHERE restaurant_id = OLD.restaurant_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO vote_counts
    VALUES (NEW.restaurant_id, (NEW.value = 'like')::integer, (NEW.value = 'dislike')::integer)
    ON CONFLICT (restaurant_id) DO UPDATE
    SET like_count = vote_counts.like_count + EXCLUDED.like_count,
        dislike_count = vote_counts.dislike_count + EXCLUDED.dislike_count;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_vote_counts AFTER INSERT OR UPDATE OR DELETE ON votes
  FOR EACH ROW EXECUTE FUNCTION update_vote_counts();

INSERT INTO table_versions (table_name) VALUES ('votes');

CREATE TRIGGER renew_table_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON votes
  FOR EACH STATEMENT EXECUTE FUNCTION renew_table_version();
