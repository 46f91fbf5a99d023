-- Up Migration

-- A write locks this row until it commits, so a user's revisions become visible in order.
CREATE TABLE collections (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE creatures (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Null in a tombstone.
  creature jsonb,
  is_buddy boolean NOT NULL GENERATED ALWAYS AS (coalesce((creature -> 'isBuddy')::boolean, false)) STORED,
  -- Null when the creature has no screenshot.
  media_ids uuid[],
  -- The future updatedAt values of the latest clamped writes, by which a repeat is recognized.
  clamped_timestamps text[],
  PRIMARY KEY (id, user_id)
);

CREATE UNIQUE INDEX creatures_revision ON creatures (user_id, revision);
CREATE UNIQUE INDEX creatures_one_buddy ON creatures (user_id) WHERE is_buddy;
CREATE INDEX creatures_with_media ON creatures (user_id) WHERE media_ids IS NOT NULL;
