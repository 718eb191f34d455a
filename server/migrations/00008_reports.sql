-- +goose Up
CREATE TABLE reports (
    id         uuid PRIMARY KEY,
    site_id    uuid REFERENCES sites ON DELETE SET NULL,
    author_id  uuid REFERENCES users ON DELETE SET NULL,
    company_id uuid REFERENCES companies ON DELETE SET NULL,
    state      text NOT NULL CHECK (state IN ('draft', 'published')),
    title      text NOT NULL,
    number     text
);

CREATE TABLE report_recipients (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (report_id, user_id)
);
CREATE INDEX report_recipients_user ON report_recipients (user_id, report_id);
