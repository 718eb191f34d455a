-- +goose Up
-- The configured sources. An area has west > east when it crosses the antimeridian.
CREATE TABLE feed_sources (
    name                text PRIMARY KEY,
    kind                text             NOT NULL CHECK (kind IN ('lightning', 'forecast')),
    label               text             NOT NULL,
    attribution         text             NOT NULL,
    attribution_url     text             NOT NULL,
    -- False for a source that sends its data to the ingest route.
    is_polled           boolean          NOT NULL,
    is_simulated        boolean          NOT NULL,
    south               double precision NOT NULL,
    west                double precision NOT NULL,
    north               double precision NOT NULL,
    east                double precision NOT NULL,
    accuracy_m          double precision NOT NULL CHECK (accuracy_m > 0),
    expected_interval_s integer          NOT NULL CHECK (expected_interval_s > 0),
    first_success_at    timestamptz,
    -- Also the cursor of a polled lightning source.
    last_success_at     timestamptz,
    next_poll_at        timestamptz,
    -- The latest failure since last_success_at.
    failure_reason      text CHECK (failure_reason IN ('unreachable', 'unauthorized', 'throttled', 'malformed')),
    failed_at           timestamptz,
    -- The state that users and platform admins were last told of.
    announced_state     text CHECK (announced_state IN ('live', 'down')),
    created_at          timestamptz      NOT NULL
);

-- When sources served an area for which they are no longer configured. Like feed_gaps, it outlives
-- the source, so that a change of configuration does not change past logbooks.
CREATE TABLE past_feed_periods (
    source_name text             NOT NULL,
    south       double precision NOT NULL,
    west        double precision NOT NULL,
    north       double precision NOT NULL,
    east        double precision NOT NULL,
    started_at  timestamptz      NOT NULL,
    ended_at    timestamptz      NOT NULL CHECK (ended_at > started_at),
    PRIMARY KEY (source_name, ended_at)
);

-- Outages of a lightning source that have ended.
CREATE TABLE feed_gaps (
    source_name text             NOT NULL,
    south       double precision NOT NULL,
    west        double precision NOT NULL,
    north       double precision NOT NULL,
    east        double precision NOT NULL,
    started_at  timestamptz      NOT NULL,
    ended_at    timestamptz      NOT NULL CHECK (ended_at > started_at),
    PRIMARY KEY (source_name, ended_at)
);

-- Sites that round to the same tenth of a degree share their requests to the sources.
ALTER TABLE sites
    ADD COLUMN cell_lat double precision GENERATED ALWAYS AS ((lat * 10)::integer / 10::float8) STORED,
    ADD COLUMN cell_lng double precision GENERATED ALWAYS AS ((lng * 10)::integer / 10::float8) STORED,
    -- When a site that had no coordinates received them.
    ADD COLUMN located_at timestamptz;
CREATE INDEX sites_cell ON sites (cell_lat, cell_lng);

CREATE TABLE forecasts (
    cell_lat        double precision NOT NULL,
    cell_lng        double precision NOT NULL,
    source_name     text             NOT NULL REFERENCES feed_sources ON DELETE CASCADE,
    -- The hazards that the source can forecast here, and the hours in which it expects one.
    covered_hazards jsonb            NOT NULL DEFAULT '[]',
    hazard_hours    jsonb            NOT NULL DEFAULT '[]',
    valid_until     timestamptz,
    last_modified   text             NOT NULL DEFAULT '',
    fetched_at      timestamptz,
    next_fetch_at   timestamptz      NOT NULL DEFAULT 'epoch',
    PRIMARY KEY (cell_lat, cell_lng)
);
CREATE INDEX forecasts_due ON forecasts (source_name, next_fetch_at);

CREATE TABLE sensors (
    id                uuid PRIMARY KEY,
    site_id           uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    installation_id   uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    name              text        NOT NULL,
    key_hash          bytea       NOT NULL UNIQUE,
    -- Present for a LoRaWAN device.
    device_eui        text CHECK (device_eui ~ '^[0-9A-F]{16}$'),
    count_field       text        NOT NULL,
    earth_field       text        NOT NULL,
    fault_field       text        NOT NULL,
    -- The latest reading of each kind.
    strike_count      integer CHECK (strike_count >= 0),
    earth_ohm         double precision CHECK (earth_ohm >= 0),
    is_fault_reported boolean     NOT NULL,
    last_seen_at      timestamptz,
    last_tested_at    timestamptz,
    -- The field names of the latest message, when it had no valid reading.
    unmatched_fields  jsonb,
    fault_reason      text CHECK (fault_reason IN ('reported', 'earth_resistance', 'silence')),
    fault_since       timestamptz,
    revoked_at        timestamptz,
    version           integer     NOT NULL,
    created_at        timestamptz NOT NULL,
    CONSTRAINT sensors_fault CHECK ((fault_reason IS NULL) = (fault_since IS NULL))
);
CREATE INDEX sensors_site ON sensors (site_id);
CREATE INDEX sensors_installation ON sensors (installation_id);

CREATE TABLE sensor_readings (
    sensor_id uuid             NOT NULL REFERENCES sensors ON DELETE CASCADE,
    kind      text             NOT NULL CHECK (kind IN ('strike_count', 'earth_ohm', 'fault')),
    read_at   timestamptz      NOT NULL,
    value     double precision NOT NULL CHECK (value >= 0),
    PRIMARY KEY (sensor_id, kind, read_at, value)
);
CREATE INDEX sensor_readings_time ON sensor_readings USING brin (read_at);
