-- Lets a request enqueue a graphile-worker job in its own transaction.
-- A job_key replaces a waiting job that has the same key.
CREATE FUNCTION enqueue_job(task_name text, payload json, job_key text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(task_name, payload, job_key => job_key);
END $$;

REVOKE EXECUTE ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO showlane_member;
