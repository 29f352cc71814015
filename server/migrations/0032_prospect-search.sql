CREATE INDEX ON prospects USING gin (search_text gin_trgm_ops);

-- LIKE is not leakproof, so under a policy the planner cannot use the trigram index. A director's
-- search gets at most max_count candidate ids from here, and the policy then checks each of them.
CREATE FUNCTION search_prospect_ids(patterns text[], max_count integer) RETURNS TABLE (id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF get_current_user_role() IS DISTINCT FROM 'director' THEN
    RAISE insufficient_privilege USING MESSAGE = 'The current user is not a director';
  END IF;

  -- The index supports separate LIKE conditions, and not LIKE ALL.
  RETURN QUERY EXECUTE format(
    'SELECT id FROM prospects WHERE dealer_id = ANY ($1) AND %s LIMIT $2',
    (SELECT string_agg(format('search_text LIKE %L', pattern), ' AND ') FROM unnest(patterns) pattern)
  ) USING ARRAY(SELECT list_organisation_descendants(get_current_org_id())), max_count;
END $$;

REVOKE EXECUTE ON FUNCTION search_prospect_ids FROM PUBLIC;
GRANT EXECUTE ON FUNCTION search_prospect_ids TO showlane_region, showlane_national;
