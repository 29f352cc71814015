-- user_id is the salesperson credited. owner_id follows the prospect and sets visibility.
CREATE TABLE sales (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  prospect_id uuid NOT NULL,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  quote_id uuid REFERENCES quotes,
  model_id uuid REFERENCES models,
  used_car_id uuid REFERENCES used_cars,
  amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
  sold_at timestamptz(3) NOT NULL DEFAULT now(),
  registered_at date,
  voided_at timestamptz(3),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CHECK (num_nonnulls(model_id, used_car_id) = 1)
);

CREATE INDEX ON sales (prospect_id);
CREATE UNIQUE INDEX sales_one_per_prospect ON sales (prospect_id) WHERE voided_at IS NULL;
CREATE INDEX ON sales (owner_id, sold_at, id) WHERE voided_at IS NULL;
CREATE INDEX ON sales (sold_at, id) WHERE voided_at IS NULL;
CREATE INDEX ON sales (sold_at, id) WHERE voided_at IS NULL AND registered_at IS NULL;
CREATE INDEX ON sales (dealer_id, sold_at, id)
  WHERE voided_at IS NULL AND registered_at IS NULL;

CALL create_customer_record_policies('sales');
GRANT INSERT, UPDATE (registered_at) ON sales TO showlane_user, showlane_dealer;
GRANT UPDATE (amount, sold_at, voided_at) ON sales TO showlane_dealer;
