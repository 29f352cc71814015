-- Administrators read no customer records, so these functions act on their behalf.

-- The records at any dealer that share a phone or e-mail with a request's prospect, and have no
-- request yet. It tells whether the name is the same, and never returns the name.
CREATE FUNCTION list_related_prospects(request_id uuid)
RETURNS TABLE (
  id uuid, dealer_id uuid, owner_id uuid, created_at timestamptz,
  has_same_name boolean, has_same_phone boolean, has_same_email boolean
)
LANGUAGE sql STABLE ROWS 5 SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT related.id, related.dealer_id, related.owner_id, related.created_at,
    lower(related.name) = lower(subject.name),
    (related.phone = subject.phone) IS TRUE,
    (related.email = subject.email) IS TRUE
  FROM deletion_requests request
  JOIN prospects subject ON subject.id = request.subject_id AND request.subject_kind = 'prospect'
  JOIN prospects related ON related.phone = subject.phone OR related.email = subject.email
  WHERE request.id = request_id
    AND get_current_user_role() = 'admin'
    AND related.deletion_requested_at IS NULL
    AND related.duplicate_of_id IS DISTINCT FROM subject.id
$$;

-- Meeting actions, flag notes and other prospects' activity notes can mention a person in free text.
-- A phone is matched by its last seven digits, which every way of writing it shares. A name of one
-- word is matched in its own case only, so that erasing "Will" leaves "will" alone.
CREATE FUNCTION redact_mentions(org_id uuid, name text, email text, phone text) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  punctuation constant text := '([!-/:-@[-`{-~])';
  patterns constant text[] := ARRAY[
    '(?i)' || regexp_replace(email, punctuation, '\\\1', 'g'),
    CASE WHEN name LIKE '% %' THEN '(?i)' ELSE '' END
      || '(?<!\w)' || regexp_replace(nullif(name, ''), punctuation, '\\\1', 'g') || '(?!\w)',
    array_to_string(string_to_array(right(phone, 7), NULL), '[ .-]?')
  ];
  dealer_ids constant uuid[] := ARRAY(SELECT list_organisation_descendants(org_id));
  pattern text;
BEGIN
  FOREACH pattern IN ARRAY array_remove(patterns, NULL) LOOP
    UPDATE meeting_actions SET text = regexp_replace(text, pattern, '…', 'g')
    WHERE dealer_id = ANY (dealer_ids) AND text ~ pattern;
    UPDATE improvement_flags SET note = regexp_replace(note, pattern, '…', 'g')
    WHERE dealer_id = ANY (dealer_ids) AND note ~ pattern;
    -- A note under a prospect with the same name, phone or e-mail is about that prospect.
    UPDATE activities SET note = regexp_replace(note, pattern, '…', 'g')
    FROM prospects
    WHERE prospects.id = activities.prospect_id AND prospects.dealer_id = org_id AND note ~ pattern
      AND concat_ws(' ', prospects.name, prospects.email, prospects.phone) !~ pattern;
  END LOOP;
END $$;

-- Statuses, dates and amounts stay, and no booking is cancelled, so every figure stays the same.
CREATE FUNCTION erase_prospect(subject prospects) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE prospects
  SET name = '', phone = NULL, email = NULL, postal_address = NULL, search_text = '',
    consent_email = false, consent_sms = false, consent_post = false, erased_at = now()
  WHERE id = subject.id;

  UPDATE consent_changes SET address = NULL WHERE prospect_id = subject.id;

  UPDATE activities
  SET note = '', sync_to_calendar = false, calendar_event_id = NULL,
    cancelled_at = CASE WHEN done_at IS NULL THEN coalesce(cancelled_at, now()) END
  WHERE prospect_id = subject.id;

  UPDATE quotes SET trade_in_description = NULL WHERE prospect_id = subject.id;

  -- A booking with no prospect is matched by its phone, and one with no phone by its name.
  UPDATE bookings SET customer_name = '', customer_phone = NULL, calendar_event_id = NULL
  WHERE dealer_id = subject.dealer_id
    AND coalesce(
      prospect_id = subject.id,
      customer_phone = subject.phone,
      lower(customer_name) = lower(subject.name)
    );

  UPDATE used_cars SET status = 'in_stock', reserved_prospect_id = NULL
  WHERE reserved_prospect_id = subject.id;

  PERFORM redact_mentions(subject.dealer_id, subject.name, subject.email, subject.phone);
END $$;

CREATE FUNCTION erase_user(subject users) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET name = '', email = NULL, active = false, erased_at = now() WHERE id = subject.id;
  DELETE FROM user_passwords WHERE user_id = subject.id;
  PERFORM redact_mentions(subject.org_id, subject.name, subject.email, NULL);
END $$;

CREATE FUNCTION complete_deletion_request(kind text, erased_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE deletion_requests
  SET state = 'done', subject_name = '', processed_at = now(), processed_by = get_current_user_id()
  WHERE subject_kind = kind AND subject_id = erased_id AND state = 'pending'
$$;

-- Erases a request's subject. A prospect's closed duplicates are copies of it, and go with it.
CREATE FUNCTION process_deletion_request(request_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  request deletion_requests;
  prospect prospects;
BEGIN
  PERFORM assert_administrator_or_job();
  SELECT * INTO STRICT request FROM deletion_requests WHERE id = request_id;

  IF request.subject_kind = 'user' THEN
    PERFORM erase_user(users) FROM users WHERE id = request.subject_id;
    PERFORM complete_deletion_request('user', request.subject_id);
    RETURN;
  END IF;

  FOR prospect IN
    SELECT * FROM prospects WHERE request.subject_id IN (id, duplicate_of_id) ORDER BY id FOR UPDATE
  LOOP
    PERFORM erase_prospect(prospect);
    PERFORM complete_deletion_request('prospect', prospect.id);
  END LOOP;
END $$;

REVOKE EXECUTE ON FUNCTION
  list_related_prospects, redact_mentions, erase_prospect, erase_user, complete_deletion_request,
  process_deletion_request
  FROM PUBLIC;
GRANT EXECUTE ON FUNCTION list_related_prospects, process_deletion_request TO showlane_admin;
