CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  role text NOT NULL CHECK (role IN ('sales', 'used_sales', 'manager', 'director', 'admin')),
  name text NOT NULL,
  email text UNIQUE,
  active boolean NOT NULL DEFAULT true,
  erased_at timestamptz(3),
  created_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (email IS NOT NULL OR erased_at IS NOT NULL)
);

CREATE INDEX ON users (org_id);
CREATE INDEX ON users (name, id);

ALTER TABLE organisations ADD created_by uuid REFERENCES users;

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON users TO showlane_member;
GRANT INSERT, UPDATE ON users TO showlane_admin;
GRANT UPDATE (name) ON users TO showlane_staff;
CREATE POLICY dealer_scope ON users FOR SELECT TO showlane_user, showlane_dealer
  USING (org_id = (SELECT get_current_org_id()));
CREATE POLICY region_scope ON users FOR SELECT TO showlane_region
  USING (org_id = ANY (ARRAY(SELECT id FROM list_organisation_descendants(get_current_org_id()))));
CREATE POLICY national_scope ON users FOR SELECT TO showlane_national USING (true);
CREATE POLICY admin_scope ON users TO showlane_admin USING (true);
CREATE POLICY own_profile ON users FOR UPDATE TO showlane_staff
  USING (id = (SELECT get_current_user_id()));
