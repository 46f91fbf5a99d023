-- Up Migration

-- A store subscription belongs to one user. Deleting the user releases it for a later restore.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  store_key text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- NULL once the subscription ended so long ago that the store is no longer asked.
  next_check_at timestamptz,
  PRIMARY KEY (store, store_key)
);

CREATE INDEX purchases_user_id ON purchases (user_id);
CREATE INDEX purchases_next_check_at ON purchases (next_check_at);
