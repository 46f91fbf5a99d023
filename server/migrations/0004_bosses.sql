-- Up Migration

-- Counters are computed, so a row keeps only the fingerprint of the list that an editor approved.
CREATE TABLE bosses (
  id text PRIMARY KEY,
  species_id text NOT NULL,
  form text NOT NULL,
  tier text NOT NULL,
  shadow boolean NOT NULL,
  shiny boolean NOT NULL,
  moves text[] NOT NULL,
  active_from timestamptz NOT NULL,
  active_to timestamptz NOT NULL,
  local_time boolean NOT NULL,
  verified_fingerprint text,
  is_published boolean NOT NULL,
  is_sample boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (active_from < active_to)
);

CREATE TRIGGER bosses_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON bosses
FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version();
