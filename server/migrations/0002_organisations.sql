CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text UNIQUE,
  name text NOT NULL,
  level text NOT NULL CHECK (level IN ('national', 'region', 'dealer')),
  parent_id uuid REFERENCES organisations,
  branding jsonb NOT NULL DEFAULT '{}',
  time_zone text NOT NULL,
  postal_address text,
  phone text,
  CHECK ((level = 'national') = (parent_id IS NULL))
);

CREATE INDEX ON organisations (parent_id);
CREATE UNIQUE INDEX organisations_single_national ON organisations (level) WHERE level = 'national';

-- The tree holds no personal data, and policies on other tables read it.
ALTER TABLE organisations ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON organisations TO showlane_member;
GRANT INSERT, UPDATE ON organisations TO showlane_admin;
CREATE POLICY member_scope ON organisations FOR SELECT TO showlane_member USING (true);
CREATE POLICY admin_scope ON organisations TO showlane_admin USING (true);

-- Policies use this as `dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers))`,
-- which the planner evaluates once and can match to an index.
CREATE VIEW current_region_dealers WITH (security_invoker) AS
SELECT id FROM organisations WHERE parent_id = (SELECT get_current_org_id());

GRANT SELECT ON current_region_dealers TO showlane_region;

-- The organisation itself at distance 0, its parent at 1, and so on up to the national one.
CREATE FUNCTION list_organisation_ancestors(start_id uuid) RETURNS TABLE (id uuid, distance integer)
LANGUAGE sql STABLE ROWS 3 AS $$
  SELECT ancestor.id, ancestor.distance
  FROM organisations child
  LEFT JOIN organisations parent ON parent.id = child.parent_id
  CROSS JOIN LATERAL (VALUES (child.id, 0), (parent.id, 1), (parent.parent_id, 2)) AS ancestor (id, distance)
  WHERE child.id = start_id AND ancestor.id IS NOT NULL
$$;

-- The organisation itself and every organisation below it.
CREATE FUNCTION list_organisation_descendants(root_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT root_id
  UNION ALL
  SELECT child.id FROM organisations child WHERE child.parent_id = root_id
  UNION ALL
  SELECT grandchild.id
  FROM organisations child
  JOIN organisations grandchild ON grandchild.parent_id = child.id
  WHERE child.parent_id = root_id
$$;
