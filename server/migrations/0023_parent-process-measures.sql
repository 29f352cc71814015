-- Process quality compares an organisation with its parent, whose records the caller cannot read.
-- This returns only the parent's sums, as one JSON object keyed by measure, and only to a manager
-- or director. Any other caller gets null.
CREATE FUNCTION sum_parent_process_measures(first_date date, last_date date) RETURNS jsonb
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT to_jsonb(totals)
  FROM (
    SELECT
      sum(prospect_count) AS prospect_count,
      sum(contacted_count) AS contacted_count,
      sum(contact_delay_minutes) AS contact_delay_minutes,
      sum(test_driven_count) AS test_driven_count,
      sum(won_count) AS won_count,
      sum(lost_count) AS lost_count,
      sum(follow_up_count) AS follow_up_count,
      sum(on_time_count) AS on_time_count,
      sum(open_count) AS open_count,
      sum(next_step_count) AS next_step_count
    FROM organisations,
      list_dealer_periods(organisations.parent_id, first_date, last_date) AS dealer,
      LATERAL (
        SELECT
          sum(prospect_count) AS prospect_count,
          sum(contacted_count) AS contacted_count,
          sum(contact_delay_minutes) AS contact_delay_minutes,
          sum(test_driven_count) AS test_driven_count
        FROM metric_created_prospects
        WHERE dealer_id = dealer.dealer_id AND occurred_at >= starts_at AND occurred_at < ends_at
      ) AS created,
      LATERAL (
        SELECT sum(won_count) AS won_count
        FROM metric_won_prospects
        WHERE dealer_id = dealer.dealer_id AND occurred_at >= starts_at AND occurred_at < ends_at
      ) AS won,
      LATERAL (
        SELECT sum(lost_count) AS lost_count
        FROM metric_lost_prospects
        WHERE dealer_id = dealer.dealer_id AND occurred_at >= starts_at AND occurred_at < ends_at
      ) AS lost,
      LATERAL (
        SELECT sum(follow_up_count) AS follow_up_count, sum(on_time_count) AS on_time_count
        FROM metric_follow_ups
        WHERE dealer_id = dealer.dealer_id AND occurred_at >= starts_at AND occurred_at < ends_at
      ) AS follow_ups,
      LATERAL (
        SELECT sum(open_count) AS open_count, sum(next_step_count) AS next_step_count
        FROM metric_open_prospects
        WHERE dealer_id = dealer.dealer_id
      ) AS pipeline
    WHERE organisations.id = get_current_org_id()
  ) AS totals
  WHERE get_current_user_role() IN ('manager', 'director')
$$;

REVOKE EXECUTE ON FUNCTION sum_parent_process_measures FROM PUBLIC;
GRANT EXECUTE ON FUNCTION sum_parent_process_measures TO showlane_dealer, showlane_region;
