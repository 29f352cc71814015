-- The duplicate warning. A salesperson cannot read a colleague's prospect, so this returns no more
-- than who owns each match at the caller's dealer.
CREATE FUNCTION find_matching_prospects(phone text, email text, excluded_id uuid)
RETURNS TABLE (id uuid, owner_id uuid, is_open boolean)
LANGUAGE sql STABLE ROWS 5 SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT prospects.id, prospects.owner_id, prospects.closed_at IS NULL
  FROM prospects
  WHERE (prospects.phone = find_matching_prospects.phone OR prospects.email = find_matching_prospects.email)
    AND prospects.dealer_id = get_current_org_id()
    AND prospects.id IS DISTINCT FROM excluded_id
    AND prospects.duplicate_of_id IS NULL
$$;

REVOKE EXECUTE ON FUNCTION find_matching_prospects FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_matching_prospects TO showlane_user, showlane_dealer;

CREATE INDEX ON prospects (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
