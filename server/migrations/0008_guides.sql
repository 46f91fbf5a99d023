-- Up Migration

CREATE TABLE guides (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('egg', 'research', 'rocket', 'promo')),
  payload jsonb NOT NULL,
  valid_to timestamptz,
  is_published boolean NOT NULL,
  is_sample boolean NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TRIGGER guides_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON guides
FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version();
