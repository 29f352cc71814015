-- An item is addressed to org_id and every organisation under it. body is Markdown.
CREATE TABLE news_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('news', 'newsletter', 'training')),
  title text NOT NULL,
  body text NOT NULL,
  material_url text,
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3)
);

CREATE INDEX ON news_items (org_id, published_at, id);
CREATE INDEX ON news_items (published_at, id);

ALTER TABLE news_items ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON news_items TO showlane_member;
GRANT INSERT, UPDATE, DELETE ON news_items TO showlane_dealer, showlane_region, showlane_national;
CREATE POLICY reader_scope ON news_items FOR SELECT TO showlane_member
  USING (org_id = ANY (ARRAY(SELECT id FROM list_organisation_ancestors(get_current_org_id()))));
CREATE POLICY author_scope ON news_items TO showlane_dealer, showlane_region, showlane_national
  USING (org_id = ANY (ARRAY(SELECT id FROM list_organisation_descendants(get_current_org_id()))));

CREATE TABLE news_reads (
  user_id uuid NOT NULL REFERENCES users,
  news_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
  PRIMARY KEY (user_id, news_id)
);

CREATE INDEX ON news_reads (news_id);

ALTER TABLE news_reads ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON news_reads TO showlane_member;
CREATE POLICY user_scope ON news_reads TO showlane_member
  USING (user_id = (SELECT get_current_user_id()));
