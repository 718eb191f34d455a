-- +goose Up
-- A row is deleted once it is delivered. A failed one is kept without its payload.
CREATE TABLE outbox_entries (
    id         uuid PRIMARY KEY,
    kind       text        NOT NULL,
    payload    jsonb,
    created_at timestamptz NOT NULL,
    -- When the dispatcher next makes sure that Redis has a task for the row.
    enqueue_at timestamptz NOT NULL,
    last_error text,
    failed_at  timestamptz,
    CONSTRAINT outbox_entries_payload CHECK ((payload IS NULL) = (failed_at IS NOT NULL))
);
CREATE INDEX outbox_entries_pending ON outbox_entries (enqueue_at) WHERE failed_at IS NULL;

CREATE TABLE push_devices (
    session_id    uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    name          text        NOT NULL,
    registered_at timestamptz NOT NULL
);

-- Holds a notification while the instances that have the user's sockets load it.
CREATE TABLE push_messages (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    content    jsonb       NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX push_messages_user ON push_messages (user_id);

-- Strikes are indexed by their cell on a 0.25 degree grid, which is cheaper to write than GiST.
CREATE FUNCTION compute_grid_cell(lat float8, lng float8) RETURNS integer
IMMUTABLE PARALLEL SAFE RETURN floor(lat * 4) * 10000 + floor(lng * 4);

CREATE FUNCTION list_grid_cells(bounds box) RETURNS integer[]
IMMUTABLE PARALLEL SAFE RETURN ARRAY(
    SELECT compute_grid_cell(row_index / 4.0, column_index / 4.0)
    FROM generate_series(floor((bounds[1])[1] * 4)::int, floor((bounds[0])[1] * 4)::int) AS row_index,
         generate_series(floor((bounds[1])[0] * 4)::int, floor((bounds[0])[0] * 4)::int) AS column_index
);

-- Writers hold the alerting lock, so ids increase in commit order.
CREATE TABLE weather_events (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    time         timestamptz      NOT NULL,
    lat          double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng          double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    grid_cell    integer GENERATED ALWAYS AS (compute_grid_cell(lat, lng)) STORED,
    is_ground    boolean          NOT NULL,
    is_simulated boolean          NOT NULL,
    kind         text             NOT NULL CHECK (kind IN ('strike', 'storm', 'wind', 'hail')),
    source       text COLLATE "C" NOT NULL,
    external_id  text COLLATE "C" NOT NULL,
    intensity_ka double precision,
    UNIQUE (source, external_id)
);
CREATE INDEX weather_events_strike_cell ON weather_events (grid_cell, time) WHERE kind = 'strike';
CREATE INDEX weather_events_time ON weather_events USING brin (time);

-- The one row holds the last weather event that the summaries include.
CREATE TABLE strike_summary_cursor (
    last_event_id bigint PRIMARY KEY
);
INSERT INTO strike_summary_cursor VALUES (0);

-- The permanent record of the strikes within a site's alert radius, by day in its time zone.
CREATE TABLE strike_days (
    site_id                uuid             NOT NULL REFERENCES sites ON DELETE CASCADE,
    day                    date             NOT NULL,
    source                 text COLLATE "C" NOT NULL,
    is_simulated           boolean          NOT NULL,
    strike_count           integer          NOT NULL CHECK (strike_count > 0),
    ground_strike_count    integer          NOT NULL CHECK (ground_strike_count >= 0),
    nearest_distance_m     double precision NOT NULL CHECK (nearest_distance_m >= 0),
    peak_current_ka        double precision,
    -- These two only consider ground strikes within the inspection radius.
    first_ground_strike_at timestamptz,
    last_ground_strike_at  timestamptz,
    PRIMARY KEY (site_id, day, source, is_simulated)
) WITH (fillfactor = 70);

-- Hourly strike counts on grids of several sizes, for the map. A cell of level n is 2^n degrees.
CREATE TABLE strike_map_cells (
    level           smallint         NOT NULL,
    row_index       integer          NOT NULL,
    column_index    integer          NOT NULL,
    hour            timestamptz      NOT NULL,
    strike_count    integer          NOT NULL CHECK (strike_count > 0),
    is_simulated    boolean          NOT NULL,
    lat_sum         double precision NOT NULL,
    lng_sum         double precision NOT NULL,
    last_strike_at  timestamptz      NOT NULL,
    PRIMARY KEY (level, row_index, column_index, hour)
) WITH (fillfactor = 70);

-- Bounds a circle in (longitude, latitude). A box that reaches a pole or the antimeridian spans all
-- longitudes. A degree of latitude is 111.195 km; the smaller divisor leaves a margin for rounding.
-- +goose StatementBegin
CREATE FUNCTION compute_circle_bounds(lat float8, lng float8, radius_km float8) RETURNS box
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    lat_span float8 := radius_km / 111.1;
    lng_span float8 := 360;
BEGIN
    IF abs(lat) + lat_span < 90 THEN
        lng_span := lat_span / cosd(abs(lat) + lat_span);
    END IF;
    IF abs(lng) + lng_span >= 180 THEN
        RETURN box(point(-180, lat - lat_span), point(180, lat + lat_span));
    END IF;
    RETURN box(point(lng - lng_span, lat - lat_span), point(lng + lng_span, lat + lat_span));
END
$$;
-- +goose StatementEnd

-- The timestamps have no index and pages keep free space, so that ingest updates touch no index.
ALTER TABLE sites
    SET (fillfactor = 80),
    ADD COLUMN alert_bounds box GENERATED ALWAYS AS (compute_circle_bounds(lat, lng, alert_radius_km)) STORED,
    -- A strike before this time creates no alert.
    ADD COLUMN next_alert_at timestamptz NOT NULL DEFAULT 'epoch',
    ADD COLUMN next_storm_alert_at timestamptz NOT NULL DEFAULT 'epoch',
    -- A strike at or after this time changes the deadline of no installation. NULL when any may.
    ADD COLUMN deadlines_started_at timestamptz;
CREATE INDEX sites_alert_bounds ON sites USING gist (alert_bounds);

ALTER TABLE installations
    SET (fillfactor = 80),
    -- When the latest inspection finished. An earlier strike starts no deadline.
    ADD COLUMN strikes_cleared_at timestamptz;

-- +goose StatementBegin
CREATE FUNCTION reset_deadlines_started_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The lock waits for an ingest that is about to set the column.
    PERFORM FROM sites WHERE id = NEW.site_id FOR NO KEY UPDATE;
    UPDATE sites SET deadlines_started_at = NULL WHERE id = NEW.site_id AND deadlines_started_at IS NOT NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER installations_deadline_reset AFTER INSERT ON installations
    FOR EACH ROW EXECUTE FUNCTION reset_deadlines_started_at();

CREATE TABLE counter_increases (
    installation_id uuid        NOT NULL REFERENCES installations ON DELETE CASCADE,
    increased_at    timestamptz NOT NULL,
    PRIMARY KEY (installation_id, increased_at)
);

-- A site's timeline. A strike event stands for the 30 minutes from occurred_at.
CREATE TABLE site_events (
    id                    uuid PRIMARY KEY,
    site_id               uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    kind                  text        NOT NULL
        CHECK (kind IN ('strike', 'storm', 'sensor_fault', 'due', 'sensor_reading')),
    occurred_at           timestamptz NOT NULL,
    is_simulated          boolean     NOT NULL DEFAULT false,
    details               jsonb       NOT NULL,
    -- The last weather event that details included when a strike event was created.
    last_weather_event_id bigint      NOT NULL DEFAULT 0,
    deduplication_key     text
) WITH (fillfactor = 70);
CREATE INDEX site_events_timeline ON site_events (site_id, occurred_at, id);
CREATE UNIQUE INDEX site_events_deduplication ON site_events (site_id, deduplication_key)
    WHERE deduplication_key IS NOT NULL;

-- One recipient's copy of a site event, which site_id and kind repeat for the indexes.
-- Writers hold the alerting lock, so sequence increases in commit order.
CREATE TABLE alerts (
    id                 uuid PRIMARY KEY,
    sequence           bigint GENERATED ALWAYS AS IDENTITY,
    event_id           uuid        NOT NULL REFERENCES site_events ON DELETE CASCADE,
    site_id            uuid        NOT NULL,
    user_id            uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    kind               text        NOT NULL CHECK (kind IN ('strike', 'storm', 'sensor_fault', 'due')),
    created_at         timestamptz NOT NULL,
    read_at            timestamptz,
    is_push_requested  boolean     NOT NULL DEFAULT false,
    is_email_requested boolean     NOT NULL DEFAULT false,
    emailed            boolean     NOT NULL DEFAULT false
);
CREATE INDEX alerts_user ON alerts (user_id, sequence);
CREATE INDEX alerts_user_rare_kind ON alerts (user_id, kind, sequence) WHERE kind <> 'strike';
CREATE INDEX alerts_event ON alerts (event_id);
CREATE INDEX alerts_unread ON alerts (user_id, site_id, created_at) WHERE read_at IS NULL;

-- Both channels are on for a kind that has no row.
CREATE TABLE alert_channels (
    user_id          uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    kind             text    NOT NULL CHECK (kind IN ('strike', 'storm', 'sensor_fault', 'due')),
    is_push_enabled  boolean NOT NULL,
    is_email_enabled boolean NOT NULL,
    PRIMARY KEY (user_id, kind)
);

-- Groups a user's alerts on one channel: one outbox entry sends all those after last_sequence.
CREATE TABLE alert_delivery_cursors (
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    channel         text        NOT NULL CHECK (channel IN ('push', 'email')),
    last_sequence   bigint      NOT NULL,
    next_send_at    timestamptz NOT NULL,
    -- NULL when no delivery is queued.
    outbox_entry_id uuid,
    PRIMARY KEY (user_id, channel)
) WITH (fillfactor = 70);
