-- Up Migration

-- Each API process caches content in memory and reloads it when the table's version changes.
CREATE TABLE content_versions (
  table_name text PRIMARY KEY,
  version bigint NOT NULL
);

CREATE FUNCTION increment_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO content_versions (table_name, version) VALUES (TG_TABLE_NAME, 1)
  ON CONFLICT (table_name) DO UPDATE SET version = content_versions.version + 1;
  RETURN NULL;
END $$;

CREATE TABLE catalog_snapshots (
  version timestamptz PRIMARY KEY,
  snapshot json NOT NULL
);

CREATE TRIGGER catalog_snapshots_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON catalog_snapshots
FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version();

CREATE TABLE events (
  id text PRIMARY KEY,
  name jsonb NOT NULL CHECK (name ? 'en'),
  type text NOT NULL,
  start_utc timestamptz,
  end_utc timestamptz,
  local_time boolean NOT NULL,
  key_times jsonb NOT NULL,
  ticketed boolean NOT NULL,
  ticket_text jsonb,
  bonuses jsonb NOT NULL,
  featured jsonb NOT NULL,
  links jsonb NOT NULL,
  previous_schedule jsonb,
  change_note jsonb,
  is_published boolean NOT NULL,
  is_sample boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (start_utc < end_utc)
);

CREATE TRIGGER events_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON events
FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version();

-- The format of JavaScript's toISOString, whatever the time zone of the session.
CREATE FUNCTION format_iso(instant timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
