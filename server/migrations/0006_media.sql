-- Up Migration

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sha256 bytea NOT NULL,
  content bytea NOT NULL,
  -- When the clean-up first found that no creature references the image.
  unreferenced_since timestamptz,
  UNIQUE (user_id, sha256)
);
