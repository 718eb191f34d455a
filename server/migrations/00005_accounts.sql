-- +goose Up
-- A deleted company has no members. The purge job removes it with its remaining sites.
ALTER TABLE companies ADD COLUMN deleted_at timestamptz;
CREATE INDEX companies_deleted ON companies (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX users_platform_admins ON users (id) WHERE role = 'platform_admin';

CREATE TABLE orders (
    id              uuid PRIMARY KEY,
    -- The reference that the buyer quotes with the payment.
    number          bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    user_id         uuid REFERENCES users ON DELETE CASCADE,
    company_id      uuid REFERENCES companies ON DELETE CASCADE,
    holder_id       uuid GENERATED ALWAYS AS (COALESCE(company_id, user_id)) STORED,
    holder_name     text        NOT NULL,
    buyer_id        uuid REFERENCES users ON DELETE SET NULL,
    plan_id         text        NOT NULL
        CHECK (plan_id IN ('free', 'customer', 'pro_solo', 'pro_team', 'enterprise')),
    monthly_price   numeric CHECK (monthly_price >= 0),
    currency        text,
    state           text        NOT NULL CHECK (state IN ('pending', 'activated', 'declined', 'cancelled')),
    decline_reason  text,
    created_at      timestamptz NOT NULL,
    closed_at       timestamptz,
    CONSTRAINT orders_have_one_holder CHECK (num_nonnulls(user_id, company_id) = 1),
    CONSTRAINT orders_price_has_currency CHECK ((monthly_price IS NULL) = (currency IS NULL)),
    CONSTRAINT orders_pending_is_open CHECK ((state = 'pending') = (closed_at IS NULL)),
    CONSTRAINT orders_decline_has_reason CHECK ((state = 'declined') = (decline_reason IS NOT NULL))
);
CREATE UNIQUE INDEX orders_pending_holder ON orders (holder_id) WHERE state = 'pending';
CREATE INDEX orders_holder ON orders (holder_id, number);
CREATE INDEX orders_state ON orders (state, number);
CREATE INDEX orders_user ON orders (user_id);
CREATE INDEX orders_company ON orders (company_id);
CREATE INDEX orders_buyer ON orders (buyer_id);

-- A pending invitation is deleted when its inviter loses the right to send it.
CREATE TABLE invitations (
    id          uuid PRIMARY KEY,
    kind        text        NOT NULL CHECK (kind IN (
        'technician', 'company_admin', 'site_customer', 'site_company', 'site_professional', 'site_viewer'
    )),
    company_id  uuid REFERENCES companies ON DELETE CASCADE,
    site_id     uuid REFERENCES sites ON DELETE CASCADE,
    inviter_id  uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    email       text        NOT NULL,
    language    text        NOT NULL CHECK (language IN ('fr', 'en', 'es', 'pt')),
    code_hash   bytea       NOT NULL UNIQUE,
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL,
    accepted_at timestamptz,
    CONSTRAINT invitations_have_one_target CHECK (num_nonnulls(company_id, site_id) = 1),
    CONSTRAINT invitations_kind_matches_target
        CHECK ((kind IN ('technician', 'company_admin')) = (company_id IS NOT NULL))
);
CREATE UNIQUE INDEX invitations_pending_email ON invitations (email, COALESCE(company_id, site_id))
    WHERE accepted_at IS NULL;
CREATE INDEX invitations_company ON invitations (company_id, email);
CREATE INDEX invitations_site ON invitations (site_id, email);
CREATE INDEX invitations_inviter ON invitations (inviter_id);
CREATE INDEX invitations_expiry ON invitations (expires_at);

CREATE TABLE password_resets (
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    code_hash  bytea       NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at    timestamptz,
    PRIMARY KEY (user_id, code_hash)
);

-- A new request replaces the user's previous one, and the row is deleted once its code is used.
CREATE TABLE email_changes (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    email      text        NOT NULL,
    code_hash  bytea       NOT NULL,
    expires_at timestamptz NOT NULL
);
