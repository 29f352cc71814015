-- One row per run of the reference import.
CREATE TABLE reference_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL CHECK (source IN ('nightly', 'manual', 'command')),
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'succeeded', 'failed')),
  created_by uuid REFERENCES users,
  -- An array of { file, row_count, added_count, changed_count, deactivated_count }.
  changes jsonb NOT NULL DEFAULT '[]',
  -- An array of { file, row, column, code, value }. error_count includes errors that are not stored.
  errors jsonb NOT NULL DEFAULT '[]',
  error_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  finished_at timestamptz(3),
  CHECK ((state = 'queued') = (finished_at IS NULL))
);

CREATE INDEX ON reference_imports (created_at, id);

ALTER TABLE reference_imports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON reference_imports TO showlane_admin;
CREATE POLICY admin_scope ON reference_imports TO showlane_admin USING (true);
