-- +goose Up
CREATE TABLE reports (
    id                  uuid PRIMARY KEY,
    site_id             uuid REFERENCES sites ON DELETE SET NULL,
    source_id           uuid        NOT NULL,
    kind                text        NOT NULL CHECK (kind IN ('inspection', 'level', 'ese', 'conventional', 'risk')),
    state               text        NOT NULL CHECK (state IN ('draft', 'published')),
    -- A draft is deleted with its source. A published report outlives it.
    draft_study_id      uuid GENERATED ALWAYS AS
        (CASE WHEN state = 'draft' AND kind <> 'inspection' THEN source_id END) STORED
        REFERENCES studies ON DELETE CASCADE,
    draft_inspection_id uuid GENERATED ALWAYS AS
        (CASE WHEN state = 'draft' AND kind = 'inspection' THEN source_id END) STORED
        REFERENCES inspections ON DELETE CASCADE,
    author_id           uuid REFERENCES users ON DELETE SET NULL,
    company_id          uuid REFERENCES companies ON DELETE SET NULL,
    -- Who has the author's rights: the author or, once they have left it, the company.
    holder_id           uuid        NOT NULL,
    -- These names are copies, which publication freezes.
    author_name         text        NOT NULL,
    issuer_name         text        NOT NULL,
    site_name           text        NOT NULL,
    title               text        NOT NULL,
    language            text        NOT NULL CHECK (language IN ('fr', 'en', 'es', 'pt')),
    conclusion          text,
    photos              jsonb       NOT NULL,
    -- All revisions of a report have the same number.
    number              text,
    revision            integer     NOT NULL CHECK (revision > 0),
    previous_id         uuid UNIQUE REFERENCES reports ON DELETE SET NULL,
    verification_code   text UNIQUE,
    pdf_key             text,
    sha256              text,
    size_bytes          bigint,
    version             integer     NOT NULL,
    created_at          timestamptz NOT NULL,
    published_at        timestamptz,
    -- The day of published_at in the site's time zone.
    published_on        date,
    superseded_at       timestamptz,
    listed_at           timestamptz GENERATED ALWAYS AS (COALESCE(published_at, created_at)) STORED,
    UNIQUE (company_id, number, revision),
    CONSTRAINT reports_published_is_complete CHECK (
        num_nonnulls(number, verification_code, pdf_key, sha256, size_bytes, published_at, published_on)
            = CASE state WHEN 'published' THEN 7 ELSE 0 END
    )
);
CREATE INDEX reports_holder ON reports (holder_id, listed_at, id);
CREATE INDEX reports_holder_state ON reports (holder_id, state, listed_at, id);
CREATE INDEX reports_site ON reports (site_id, listed_at, id);
CREATE INDEX reports_author ON reports (author_id);
CREATE INDEX reports_draft_study ON reports (draft_study_id);
CREATE INDEX reports_draft_inspection ON reports (draft_inspection_id);
CREATE TRIGGER reports_pdf_deletion AFTER DELETE ON reports
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('pdf_key');

-- +goose StatementBegin
CREATE FUNCTION transfer_reports_to_company() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE reports SET holder_id = OLD.company_id WHERE holder_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER users_report_transfer AFTER UPDATE OF company_id ON users
    FOR EACH ROW WHEN (OLD.company_id IS NOT NULL AND OLD.company_id IS DISTINCT FROM NEW.company_id)
    EXECUTE FUNCTION transfer_reports_to_company();

CREATE TABLE report_recipients (
    report_id    uuid        NOT NULL REFERENCES reports ON DELETE CASCADE,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A copy from the report, so that one index orders a recipient's list.
    published_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (report_id, user_id)
);
CREATE INDEX report_recipients_user ON report_recipients (user_id, published_at, report_id);

-- Grantees are as in site_grants.
CREATE VIEW report_grants (report_id, grantee_id, listed_at, category) AS
SELECT id, holder_id, listed_at, state FROM reports
UNION ALL
SELECT report_id, user_id, published_at, 'received'::text FROM report_recipients;

CREATE TABLE report_counters (
    company_id  uuid    NOT NULL REFERENCES companies ON DELETE CASCADE,
    year        integer NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (company_id, year)
);

ALTER VIEW photo_references RENAME TO fieldwork_photo_references;
CREATE VIEW photo_references (site_id, photo_id) AS
SELECT site_id, photo_id FROM fieldwork_photo_references
UNION ALL
SELECT site_id, (jsonb_path_query(photos, '$[*].id') #>> '{}')::uuid FROM reports;

-- A PDF made outside Fulmara.
CREATE TABLE documents (
    id            uuid PRIMARY KEY,
    site_id       uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    name          text        NOT NULL,
    pdf_key       text        NOT NULL,
    size_bytes    bigint      NOT NULL CHECK (size_bytes > 0),
    uploader_id   uuid REFERENCES users ON DELETE SET NULL,
    uploader_name text        NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX documents_site ON documents (site_id, created_at, id);
CREATE INDEX documents_uploader ON documents (uploader_id);
CREATE TRIGGER documents_pdf_deletion AFTER DELETE ON documents
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('pdf_key');
