-- +goose Up
CREATE TABLE companies (
    id                  uuid PRIMARY KEY,
    name                text        NOT NULL,
    country             text CHECK (country ~ '^[A-Z]{2}$'),
    address             text,
    phone               text,
    email               text,
    website             text,
    registration_number text,
    logo_key            text,
    listed              boolean     NOT NULL DEFAULT false,
    verified            boolean     NOT NULL DEFAULT false,
    plan_id             text        NOT NULL DEFAULT 'free'
        CHECK (plan_id IN ('free', 'customer', 'pro_solo', 'pro_team', 'enterprise')),
    version             integer     NOT NULL DEFAULT 1,
    created_at          timestamptz NOT NULL
);

CREATE TABLE users (
    id                      uuid PRIMARY KEY,
    email                   text        NOT NULL,
    password_hash           text        NOT NULL,
    display_name            text        NOT NULL,
    role                    text        NOT NULL
        CHECK (role IN ('customer', 'technician', 'company_admin', 'platform_admin')),
    company_id              uuid REFERENCES companies ON DELETE SET NULL,
    joined_company_at       timestamptz,
    administered_company_id uuid GENERATED ALWAYS AS
        (CASE WHEN role = 'company_admin' THEN company_id END) STORED,
    language                text        NOT NULL CHECK (language IN ('fr', 'en', 'es', 'pt')),
    -- Applies while the user has no company.
    plan_id                 text        NOT NULL DEFAULT 'free'
        CHECK (plan_id IN ('free', 'customer', 'pro_solo', 'pro_team', 'enterprise')),
    created_at              timestamptz NOT NULL,
    deleted_at              timestamptz
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX users_company ON users (company_id);
CREATE INDEX users_administered_company ON users (administered_company_id);

CREATE VIEW plan_holders AS
SELECT id, plan_id FROM users
UNION ALL
SELECT id, plan_id FROM companies;

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE rate_limit_windows (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE applied_writes (
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    key          text        NOT NULL,
    request_hash bytea       NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX applied_writes_created ON applied_writes (created_at);

CREATE TABLE file_deletions (
    key text PRIMARY KEY
);

-- Queues the stored file of a deleted or updated row. The argument names the column with its key.
-- A trigger also sees the rows that a cascade deletes.
-- +goose StatementBegin
CREATE FUNCTION queue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_key text := to_jsonb(OLD) ->> TG_ARGV[0];
BEGIN
    IF old_key IS NOT NULL AND old_key IS DISTINCT FROM to_jsonb(NEW) ->> TG_ARGV[0] THEN
        INSERT INTO file_deletions VALUES (old_key) ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER companies_logo_deletion AFTER DELETE OR UPDATE OF logo_key ON companies
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('logo_key');
