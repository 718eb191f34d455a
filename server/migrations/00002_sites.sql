-- +goose Up
CREATE TABLE sites (
    id                   uuid PRIMARY KEY,
    owner_id             uuid REFERENCES users ON DELETE RESTRICT,
    company_id           uuid REFERENCES companies ON DELETE RESTRICT,
    -- The owner or the company: the party whose plan the site counts against.
    plan_holder_id       uuid             NOT NULL,
    name                 text             NOT NULL,
    address              text             NOT NULL,
    lat                  double precision CHECK (lat BETWEEN -90 AND 90),
    lng                  double precision CHECK (lng BETWEEN -180 AND 180),
    location_precision   text CHECK (location_precision IN ('exact', 'locality')),
    time_zone            text             NOT NULL DEFAULT 'UTC',
    length_m             double precision CHECK (length_m > 0),
    width_m              double precision CHECK (width_m > 0),
    height_m             double precision CHECK (height_m > 0),
    location_factor      double precision CHECK (location_factor IN (0.25, 0.5, 1, 2)),
    flash_density        double precision CHECK (flash_density > 0),
    alert_radius_km      double precision NOT NULL DEFAULT 5 CHECK (alert_radius_km BETWEEN 1 AND 20),
    -- NULL follows alert_radius_km.
    inspection_radius_km double precision,
    customer_name        text,
    customer_email       text,
    customer_phone       text,
    external_reference   text,
    version              integer          NOT NULL DEFAULT 1,
    created_at           timestamptz      NOT NULL,
    CONSTRAINT sites_plan_holder_is_party CHECK ((plan_holder_id IN (owner_id, company_id)) IS TRUE),
    CONSTRAINT sites_location_is_complete CHECK (num_nulls(lat, lng, location_precision) IN (0, 3)),
    CONSTRAINT sites_inspection_radius CHECK (inspection_radius_km BETWEEN 0.1 AND alert_radius_km)
);
CREATE INDEX sites_owner ON sites (owner_id, id);
CREATE INDEX sites_company ON sites (company_id, id);
CREATE INDEX sites_plan_holder ON sites (plan_holder_id, created_at, id);

-- A professional is an assigned technician of the managing company, or an invited outsider.
CREATE TABLE site_members (
    site_id    uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    role       text        NOT NULL CHECK (role IN ('professional', 'viewer')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (site_id, user_id)
);
CREATE INDEX site_members_user ON site_members (user_id, site_id);

-- A grantee is a user, or a company on behalf of its admins. The branches of these views have no
-- WHERE or JOIN, because PostgreSQL only then uses their indexes for joins and ordering.
CREATE VIEW site_grants (site_id, grantee_id, role) AS
SELECT id, owner_id, 'customer'::text FROM sites
UNION ALL
SELECT id, company_id, 'admin'::text FROM sites
UNION ALL
SELECT site_id, user_id, role FROM site_members;

-- A user with two roles on a site has two rows.
CREATE VIEW site_access (site_id, user_id, role) AS
SELECT site_grants.site_id, grantees.user_id, site_grants.role
FROM site_grants
JOIN (
    SELECT id AS user_id, id AS grantee_id, deleted_at FROM users
    UNION ALL
    SELECT id, administered_company_id, deleted_at FROM users
) AS grantees USING (grantee_id)
WHERE grantees.deleted_at IS NULL;

CREATE TABLE installations (
    id                    uuid PRIMARY KEY,
    site_id               uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    last_inspection_on    date,
    periodic_due_on       date        NOT NULL,
    uninspected_strike_at timestamptz,
    strike_due_on         date,
    next_inspection_on    date GENERATED ALWAYS AS (LEAST(periodic_due_on, strike_due_on)) STORED,
    version               integer     NOT NULL DEFAULT 1,
    created_at            timestamptz NOT NULL,
    CONSTRAINT installations_strike_deadline
        CHECK ((uninspected_strike_at IS NULL) = (strike_due_on IS NULL))
);
CREATE INDEX installations_site ON installations (site_id, id);
