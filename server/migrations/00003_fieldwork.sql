-- +goose Up
ALTER TABLE installations
    ADD COLUMN name                       text,
    ADD COLUMN standard                   text    NOT NULL
        CHECK (standard IN ('iec_62305', 'nf_c_17_102', 'other')),
    ADD COLUMN equivalent_standard        text,
    ADD COLUMN standard_edition           text,
    ADD COLUMN type                       text    NOT NULL
        CHECK (type IN ('single_rod', 'franklin_rod', 'mesh', 'shielded_room', 'ese_rod', 'surge_protector')),
    ADD COLUMN maker                      text,
    ADD COLUMN model                      text,
    ADD COLUMN level                      text CHECK (level IN ('I', 'II', 'III', 'IV')),
    ADD COLUMN delta_t_us                 double precision CHECK (delta_t_us > 0),
    ADD COLUMN mast_height_m              double precision CHECK (mast_height_m > 0),
    ADD COLUMN installed_on               date,
    ADD COLUMN inspection_interval_months integer NOT NULL DEFAULT 12,
    ADD COLUMN has_counter                boolean NOT NULL DEFAULT true,
    ADD COLUMN has_surge_protector        boolean NOT NULL DEFAULT true,
    ADD COLUMN has_radioactive_head       boolean NOT NULL DEFAULT false,
    -- A copy of the latest row of counter_readings.
    ADD COLUMN counter_reading            integer CHECK (counter_reading >= 0),
    ADD COLUMN counter_read_at            timestamptz,
    ADD COLUMN components                 jsonb   NOT NULL DEFAULT '[]',
    ADD COLUMN earth_test_points          jsonb   NOT NULL DEFAULT '[]',
    ADD COLUMN last_earth_readings        jsonb   NOT NULL DEFAULT '[]',
    ADD COLUMN photos                     jsonb   NOT NULL DEFAULT '[]',
    ADD COLUMN note                       text,
    ADD CONSTRAINT installations_inspection_interval CHECK (
        inspection_interval_months IN (6, 12)
        OR (inspection_interval_months = 24 AND (level IN ('III', 'IV')) IS TRUE)
    );

CREATE TABLE counter_readings (
    installation_id uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    read_at         timestamptz NOT NULL,
    value           integer     NOT NULL CHECK (value >= 0),
    source          text        NOT NULL CHECK (source IN ('manual', 'inspection', 'sensor')),
    PRIMARY KEY (installation_id, read_at, value)
);

CREATE TABLE inspections (
    id              uuid PRIMARY KEY,
    site_id         uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    installation_id uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    date            date        NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('initial', 'visual', 'complete', 'post_strike')),
    state           text        NOT NULL CHECK (state IN ('draft', 'final')),
    items           jsonb       NOT NULL,
    defects         jsonb       NOT NULL DEFAULT '[]',
    instrument      text,
    accompanied_by  text,
    note            text,
    earth_ohm       double precision CHECK (earth_ohm >= 0),
    verdict         text CHECK (verdict IN ('pass', 'fail')),
    is_partial      boolean     NOT NULL DEFAULT false,
    -- True for drafts and for the last final inspection of each installation: what a phone caches.
    is_current      boolean     NOT NULL DEFAULT false,
    finished_at     timestamptz,
    author_id       uuid REFERENCES users ON DELETE SET NULL,
    author_name     text        NOT NULL,
    version         integer     NOT NULL DEFAULT 1,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    CONSTRAINT inspections_final_has_result
        CHECK (num_nonnulls(verdict, finished_at) = CASE state WHEN 'final' THEN 2 ELSE 0 END)
);
CREATE INDEX inspections_date ON inspections (date, id);
CREATE INDEX inspections_current ON inspections (date, id) WHERE is_current;
CREATE INDEX inspections_draft ON inspections (date, id) WHERE state = 'draft';
CREATE INDEX inspections_site ON inspections (site_id, date, id);
CREATE INDEX inspections_installation ON inspections (installation_id, date, id);
CREATE INDEX inspections_author ON inspections (author_id);

CREATE TABLE defects (
    id              uuid PRIMARY KEY,
    site_id         uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    installation_id uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    inspection_id   uuid        NOT NULL REFERENCES inspections ON DELETE CASCADE,
    item_key        text,
    note            text,
    severity        text        NOT NULL CHECK (severity IN ('low', 'high')),
    state           text        NOT NULL CHECK (state IN ('open', 'fixed')),
    photos          jsonb       NOT NULL DEFAULT '[]',
    opened_on       date        NOT NULL,
    due_on          date        NOT NULL,
    -- The latest finished_at of another inspection in which item_key failed while the defect was open.
    failed_again_at timestamptz,
    assignee_id     uuid REFERENCES users ON DELETE SET NULL,
    fixed_on        date,
    fixed_by_id     uuid REFERENCES users ON DELETE SET NULL,
    fixed_by_name   text,
    fix_note        text,
    fix_photos      jsonb       NOT NULL DEFAULT '[]',
    version         integer     NOT NULL DEFAULT 1,
    created_at      timestamptz NOT NULL,
    CONSTRAINT defects_have_text CHECK (num_nonnulls(item_key, note) > 0),
    CONSTRAINT defects_fixed_has_evidence
        CHECK (num_nonnulls(fixed_on, fixed_by_name) = CASE state WHEN 'fixed' THEN 2 ELSE 0 END)
);
CREATE UNIQUE INDEX defects_open_item ON defects (installation_id, item_key) WHERE state = 'open';
CREATE INDEX defects_open_site ON defects (site_id) WHERE state = 'open';
CREATE INDEX defects_open ON defects (created_at, id) WHERE state = 'open';
CREATE INDEX defects_created ON defects (created_at, id);
CREATE INDEX defects_site ON defects (site_id, created_at, id);
CREATE INDEX defects_installation ON defects (installation_id, created_at, id);
CREATE INDEX defects_inspection ON defects (inspection_id);
CREATE INDEX defects_assignee ON defects (assignee_id, created_at, id);
CREATE INDEX defects_fixed_by ON defects (fixed_by_id);

-- Records refer to a photo without a foreign key, because its upload can arrive after them.
-- A reference therefore resolves only by (site_id, id).
CREATE TABLE photos (
    id                 uuid PRIMARY KEY,
    site_id            uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    image_key          text        NOT NULL,
    print_key          text        NOT NULL,
    thumbnail_key      text        NOT NULL,
    width_px           integer     NOT NULL,
    height_px          integer     NOT NULL,
    unreferenced_since timestamptz,
    created_at         timestamptz NOT NULL
);
CREATE INDEX photos_site ON photos (site_id);
CREATE TRIGGER photos_image_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('image_key');
CREATE TRIGGER photos_print_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('print_key');
CREATE TRIGGER photos_thumbnail_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('thumbnail_key');

CREATE VIEW photo_references (site_id, photo_id) AS
SELECT site_id, (jsonb_path_query(photos, '$[*].id') #>> '{}')::uuid FROM installations
UNION ALL
SELECT site_id, (jsonb_path_query(items || defects, '$[*].photos[*].id') #>> '{}')::uuid FROM inspections
UNION ALL
SELECT site_id, (jsonb_path_query(fix_photos, '$[*].id') #>> '{}')::uuid FROM defects;
