-- Returns the next quote number of the caller's dealer. It is a definer function because a
-- salesperson cannot see colleagues' quotes. The lock is held until the caller's transaction ends,
-- so numbers have no duplicates and no gaps.
CREATE FUNCTION allocate_quote_number() RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  first_number CONSTANT integer := 1001;
  caller_dealer_id CONSTANT uuid NOT NULL := get_current_org_id();
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('quote_number:' || caller_dealer_id, 0));
  RETURN (SELECT coalesce(max(number) + 1, first_number) FROM quotes WHERE dealer_id = caller_dealer_id);
END $$;

REVOKE EXECUTE ON FUNCTION allocate_quote_number FROM PUBLIC;
GRANT EXECUTE ON FUNCTION allocate_quote_number TO showlane_user, showlane_dealer;
