-- Administrators read no prospects, so these functions count and move records on their behalf.

-- A job runs on the owner connection, with no user role set.
CREATE FUNCTION assert_administrator_or_job() RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF coalesce(get_current_user_role(), 'admin') <> 'admin' THEN
    RAISE insufficient_privilege USING MESSAGE = 'The current user is not an administrator';
  END IF;
END $$;

CREATE FUNCTION count_owned_prospects(
  user_id uuid, OUT prospect_count bigint, OUT open_prospect_count bigint
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM assert_administrator_or_job();
  SELECT count(*), count(*) FILTER (WHERE closed_at IS NULL)
  INTO prospect_count, open_prospect_count
  FROM prospects
  WHERE owner_id = user_id AND duplicate_of_id IS NULL AND erased_at IS NULL;
END $$;

-- A prospect's child records follow it. A booking with no prospect has to be moved itself.
CREATE FUNCTION hand_over_records(user_id uuid, successor_id uuid, include_closed boolean)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM assert_administrator_or_job();
  UPDATE prospects SET owner_id = successor.id
  FROM users successor
  WHERE successor.id = successor_id AND successor.active AND successor.org_id = prospects.dealer_id
    AND prospects.owner_id = user_id AND (include_closed OR prospects.closed_at IS NULL);

  UPDATE bookings SET owner_id = successor.id
  FROM users successor
  WHERE successor.id = successor_id AND successor.active AND successor.org_id = bookings.dealer_id
    AND bookings.owner_id = user_id AND bookings.prospect_id IS NULL
    AND (include_closed OR bookings.state IN ('booked', 'out'));
END $$;

REVOKE EXECUTE ON FUNCTION count_owned_prospects, hand_over_records FROM PUBLIC;
GRANT EXECUTE ON FUNCTION count_owned_prospects, hand_over_records TO showlane_admin;
