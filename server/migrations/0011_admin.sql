-- Up Migration

-- An editor's correction of the catalog's release status. It applies to every later snapshot.
CREATE TABLE form_releases (
  id text PRIMARY KEY,
  species_id text NOT NULL,
  form text NOT NULL,
  is_released boolean NOT NULL,
  is_shadow_released boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (species_id, form)
);

CREATE TRIGGER form_releases_version
AFTER INSERT OR UPDATE OR DELETE ON form_releases
FOR EACH STATEMENT EXECUTE FUNCTION increment_content_version();

-- A change outlives its editor's account. `before` is null for a creation, `after` for a deletion.
CREATE TABLE content_changes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  resource text NOT NULL,
  record_id text NOT NULL,
  source text NOT NULL CHECK (source IN ('form', 'import', 'revert')),
  editor_id uuid REFERENCES users ON DELETE SET NULL,
  before jsonb,
  after jsonb,
  created_at timestamptz NOT NULL,
  CHECK (before IS NOT NULL OR after IS NOT NULL)
);

CREATE INDEX content_changes_record ON content_changes (resource, record_id);
CREATE INDEX content_changes_editor_id ON content_changes (editor_id);
