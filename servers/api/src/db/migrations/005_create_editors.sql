-- Up Migration

CREATE TABLE editors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email LIKE '%_@_%'),
  role text NOT NULL DEFAULT 'editor' CHECK (role = 'editor'),
  password_hash text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE editor_sessions (
  token_hash sha256_hex PRIMARY KEY,
  editor_id uuid NOT NULL REFERENCES editors ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON editor_sessions (editor_id);

CREATE TABLE sign_in_attempts (
  email_hash sha256_hex NOT NULL,
  address_hash sha256_hex NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_attempts (email_hash);
