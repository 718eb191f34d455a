-- +goose Up
CREATE TABLE studies (
    id            uuid PRIMARY KEY,
    site_id       uuid        NOT NULL REFERENCES sites ON DELETE CASCADE,
    name          text,
    kind          text        NOT NULL CHECK (kind IN ('level', 'ese', 'conventional', 'risk')),
    -- A StudyCalculation of the API contract: the method and its edition, the inputs and the results.
    calculation   jsonb       NOT NULL,
    -- The site's dimensions when the study was stored.
    site_length_m double precision,
    site_width_m  double precision,
    site_height_m double precision,
    author_id     uuid REFERENCES users ON DELETE SET NULL,
    author_name   text        NOT NULL,
    created_at    timestamptz NOT NULL,
    CONSTRAINT studies_kind_matches_calculation CHECK (kind = calculation ->> 'kind')
);
CREATE INDEX studies_site ON studies (site_id, created_at, id);
CREATE INDEX studies_created ON studies (created_at, id);
CREATE INDEX studies_author ON studies (author_id);
