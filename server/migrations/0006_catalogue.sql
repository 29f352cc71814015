-- Reference data. The import matches rows by code and deactivates instead of deleting.

CREATE TABLE models (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  base_price numeric(12, 2) NOT NULL CHECK (base_price >= 0),
  body_style text CHECK (body_style IN ('hatchback', 'saloon', 'estate', 'suv', 'coupe', 'van')),
  fuel_type text,
  power_kw integer,
  seat_count integer,
  cargo_volume_litres integer,
  active boolean NOT NULL DEFAULT true
);

-- sort_index is the option's position among its model's rows in the imported file.
CREATE TABLE options (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  model_id uuid NOT NULL REFERENCES models,
  code text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('trim', 'colour', 'extra')),
  name text NOT NULL,
  price numeric(12, 2) NOT NULL CHECK (price >= 0),
  colour_hex text,
  description text,
  excludes uuid[] NOT NULL DEFAULT '{}',
  sort_index integer NOT NULL DEFAULT 0,
  active boolean NOT NULL DEFAULT true,
  UNIQUE (model_id, code)
);

CREATE TABLE sales_campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  model_id uuid REFERENCES models,
  discount_pct numeric(5, 2) NOT NULL CHECK (discount_pct BETWEEN 0 AND 100),
  starts date NOT NULL,
  ends date NOT NULL,
  active boolean NOT NULL DEFAULT true,
  CHECK (ends >= starts)
);

CREATE TABLE fleet_customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  company text NOT NULL,
  fleet_size integer NOT NULL CHECK (fleet_size >= 0),
  active boolean NOT NULL DEFAULT true
);

ALTER TABLE models ENABLE ROW LEVEL SECURITY;
ALTER TABLE options ENABLE ROW LEVEL SECURITY;
ALTER TABLE sales_campaigns ENABLE ROW LEVEL SECURITY;
ALTER TABLE fleet_customers ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON models, options, sales_campaigns, fleet_customers TO showlane_member;
CREATE POLICY member_scope ON models TO showlane_member USING (true);
CREATE POLICY member_scope ON options TO showlane_member USING (true);
CREATE POLICY member_scope ON sales_campaigns TO showlane_member USING (true);
CREATE POLICY member_scope ON fleet_customers TO showlane_member USING (true);
