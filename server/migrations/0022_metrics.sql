-- The one definition of what reports count. Each view has a row for every record that counts, with
-- its dealer_id, the user_id credited and the time at which it counts. The remaining numeric
-- columns are measures, which reports only ever sum. domain/src/reports/metrics.js derives the
-- rates from those sums.
--
-- Reports read one dealer and period at a time, so each view has an index that covers that range.
-- Closing a duplicate moves its activities, quotes and bookings, so only the views over prospects
-- have to exclude duplicates.

CREATE VIEW metric_test_drives WITH (security_invoker) AS
SELECT
  dealer_id, created_by AS user_id, start AS occurred_at, prospect_id,
  1 AS test_drive_count
FROM bookings
WHERE kind = 'test_drive' AND state <> 'cancelled';

CREATE INDEX bookings_metrics ON bookings (dealer_id, start)
  INCLUDE (created_by, prospect_id)
  WHERE kind = 'test_drive' AND state <> 'cancelled';

-- Its index is prospects_dealer_list.
CREATE VIEW metric_created_prospects WITH (security_invoker) AS
SELECT
  prospects.dealer_id, first_owner_id AS user_id, created_at AS occurred_at, id AS prospect_id,
  CASE status WHEN 'lost' THEN coalesce(last_open_status, 'new') ELSE status END AS furthest_status,
  1 AS prospect_count,
  (test_driven.prospect_id IS NOT NULL)::integer AS test_driven_count,
  (first_contacted_at IS NOT NULL)::integer AS contacted_count,
  greatest(date_part('epoch', first_contacted_at - created_at) / 60, 0)::integer AS contact_delay_minutes
FROM prospects
LEFT JOIN (SELECT DISTINCT dealer_id, prospect_id FROM metric_test_drives) AS test_driven
  ON test_driven.dealer_id = prospects.dealer_id AND test_driven.prospect_id = prospects.id
WHERE duplicate_of_id IS NULL;

CREATE VIEW metric_won_prospects WITH (security_invoker) AS
SELECT
  dealer_id, closed_owner_id AS user_id, closed_at AS occurred_at, id AS prospect_id, source,
  1 AS won_count
FROM prospects
WHERE status = 'won' AND duplicate_of_id IS NULL;

CREATE INDEX prospects_won_metrics ON prospects (dealer_id, closed_at)
  INCLUDE (closed_owner_id, source)
  WHERE status = 'won' AND duplicate_of_id IS NULL;

CREATE VIEW metric_lost_prospects WITH (security_invoker) AS
SELECT
  dealer_id, closed_owner_id AS user_id, closed_at AS occurred_at, id AS prospect_id,
  lost_reason, lost_competitor,
  1 AS lost_count
FROM prospects
WHERE status = 'lost' AND duplicate_of_id IS NULL;

CREATE INDEX prospects_lost_metrics ON prospects (dealer_id, closed_at)
  INCLUDE (closed_owner_id, lost_reason, lost_competitor)
  WHERE status = 'lost' AND duplicate_of_id IS NULL;

-- The pipeline as it is now, whatever the period. Nobody can plan a step for an erased prospect.
CREATE VIEW metric_open_prospects WITH (security_invoker) AS
SELECT
  prospects.dealer_id, owner_id AS user_id, id AS prospect_id,
  1 AS open_count,
  (planned.prospect_id IS NOT NULL)::integer AS next_step_count
FROM prospects
LEFT JOIN (SELECT DISTINCT dealer_id, prospect_id FROM planned_steps) AS planned
  ON planned.dealer_id = prospects.dealer_id AND planned.prospect_id = prospects.id
WHERE closed_at IS NULL AND erased_at IS NULL;

CREATE INDEX prospects_open_metrics ON prospects (dealer_id)
  INCLUDE (id, owner_id)
  WHERE closed_at IS NULL AND erased_at IS NULL;

CREATE INDEX activities_open_metrics ON activities (dealer_id, prospect_id)
  INCLUDE (owner_id, type, due_at)
  WHERE done_at IS NULL AND cancelled_at IS NULL;

CREATE INDEX bookings_open_metrics ON bookings (dealer_id, prospect_id)
  WHERE kind = 'test_drive' AND state IN ('booked', 'out');

CREATE VIEW metric_sales WITH (security_invoker) AS
SELECT
  dealer_id, user_id, sold_at AS occurred_at, prospect_id, model_id,
  1 AS sales_count,
  (model_id IS NOT NULL)::integer AS new_sales_count,
  (model_id IS NULL)::integer AS used_sales_count,
  (registered_at IS NULL)::integer AS unregistered_count,
  amount AS sales_amount
FROM sales
WHERE voided_at IS NULL;

CREATE INDEX sales_sold_metrics ON sales (dealer_id, sold_at)
  INCLUDE (user_id, model_id, registered_at, amount)
  WHERE voided_at IS NULL;

CREATE VIEW metric_registrations WITH (security_invoker) AS
SELECT
  dealer_id, user_id, registered_at AS occurred_on, prospect_id, model_id,
  1 AS registration_count,
  (model_id IS NOT NULL)::integer AS new_registration_count,
  (model_id IS NULL)::integer AS used_registration_count
FROM sales
WHERE voided_at IS NULL AND registered_at IS NOT NULL;

CREATE INDEX sales_registered_metrics ON sales (dealer_id, registered_at)
  INCLUDE (user_id, model_id)
  WHERE voided_at IS NULL AND registered_at IS NOT NULL;

CREATE VIEW metric_quotes WITH (security_invoker) AS
SELECT
  dealer_id, created_by AS user_id, created_at AS occurred_at, prospect_id, model_id,
  1 AS quote_count
FROM quotes;

CREATE INDEX quotes_metrics ON quotes (dealer_id, created_at) INCLUDE (created_by);

CREATE VIEW metric_activities WITH (security_invoker) AS
SELECT
  dealer_id, user_id, done_at AS occurred_at, prospect_id,
  1 AS activity_count
FROM activities
WHERE done_at IS NOT NULL;

CREATE INDEX activities_done_metrics ON activities (dealer_id, done_at)
  INCLUDE (user_id)
  WHERE done_at IS NOT NULL;

-- A follow-up is an activity that was planned, not logged as already done. It is on time until the
-- end of its due day, and missed if it was still open then, even if it was cancelled later.
CREATE VIEW metric_follow_ups WITH (security_invoker) AS
SELECT
  dealer_id, user_id, due_at AS occurred_at, prospect_id,
  1 AS follow_up_count,
  (date_trunc('day', done_at, time_zone) <= due_at IS TRUE)::integer AS on_time_count
FROM activities
JOIN organisations ON organisations.id = activities.dealer_id
WHERE done_at > activities.created_at
  OR (done_at IS NULL AND due_at < date_trunc('day', coalesce(cancelled_at, now()), time_zone));

CREATE INDEX activities_follow_up_metrics ON activities (dealer_id, due_at)
  INCLUDE (user_id, created_at, done_at, cancelled_at)
  WHERE done_at > created_at OR done_at IS NULL;

-- The dealers at or below root_id, each with the instants that bound the period in its own time
-- zone. last_date is included; ends_at is exclusive. OFFSET 0 hands the bounds over as plain
-- values: AT TIME ZONE is not leakproof, so under a policy it could not be an index condition.
CREATE FUNCTION list_dealer_periods(root_id uuid, first_date date, last_date date)
RETURNS TABLE (dealer_id uuid, region_id uuid, starts_at timestamptz, ends_at timestamptz)
LANGUAGE sql STABLE AS $$
  SELECT
    id, parent_id,
    first_date::timestamp AT TIME ZONE time_zone,
    (last_date + 1)::timestamp AT TIME ZONE time_zone
  FROM organisations
  WHERE level = 'dealer' AND id IN (SELECT id FROM list_organisation_descendants(root_id))
  OFFSET 0
$$;

GRANT SELECT ON
  metric_created_prospects, metric_won_prospects, metric_lost_prospects, metric_open_prospects,
  metric_sales, metric_registrations, metric_quotes, metric_test_drives,
  metric_activities, metric_follow_ups
TO showlane_staff;
