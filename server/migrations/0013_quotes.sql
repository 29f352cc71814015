-- A quote copies its names and prices, so a later import never changes it.
CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  prospect_id uuid NOT NULL,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  number integer NOT NULL,
  model_id uuid REFERENCES models,
  used_car_id uuid REFERENCES used_cars,
  option_ids uuid[] NOT NULL DEFAULT '{}',
  title text NOT NULL,
  body_style text,
  colour_hex text,
  -- An array of { id, kind, name, price }; kind is model, used_car, trim, colour or extra.
  lines jsonb NOT NULL,
  campaign_id uuid REFERENCES sales_campaigns,
  campaign_name text,
  discount_pct numeric(5, 2),
  total numeric(12, 2) NOT NULL CHECK (total >= 0),
  dealer_discount numeric(12, 2) NOT NULL DEFAULT 0,
  delivery_charge numeric(12, 2) NOT NULL DEFAULT 0,
  trade_in_allowance numeric(12, 2) NOT NULL DEFAULT 0,
  trade_in_finance_owed numeric(12, 2) NOT NULL DEFAULT 0,
  trade_in_description text,
  valid_until date NOT NULL,
  supersedes_id uuid UNIQUE REFERENCES quotes,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (dealer_id, number),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CHECK (num_nonnulls(model_id, used_car_id) = 1)
);

CREATE INDEX ON quotes (prospect_id);
CREATE INDEX ON quotes (owner_id, created_at, id);
CREATE INDEX ON quotes (dealer_id, created_at, id);
CREATE INDEX ON quotes (created_at, id);

CALL create_customer_record_policies('quotes');
GRANT INSERT ON quotes TO showlane_user, showlane_dealer;
-- Closing a duplicate moves its quotes. No role can update their content.
GRANT UPDATE (prospect_id, owner_id) ON quotes TO showlane_dealer;
