-- +goose Up
CREATE TABLE feed_sources (
    name                text PRIMARY KEY,
    kind                text             NOT NULL CHECK (kind IN ('lightning', 'forecast')),
    -- The covered area; west > east when it crosses the antimeridian.
    south               double precision NOT NULL,
    west                double precision NOT NULL,
    north               double precision NOT NULL,
    east                double precision NOT NULL,
    accuracy_m          double precision NOT NULL CHECK (accuracy_m > 0),
    expected_interval_s integer          NOT NULL CHECK (expected_interval_s > 0),
    last_success_at     timestamptz
);

CREATE TABLE sensors (
    id              uuid PRIMARY KEY,
    site_id         uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    installation_id uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    fault_since     timestamptz,
    revoked_at      timestamptz,
    created_at      timestamptz NOT NULL
);
CREATE INDEX sensors_site ON sensors (site_id);
CREATE INDEX sensors_installation ON sensors (installation_id);
