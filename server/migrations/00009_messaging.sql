-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A listing is an immutable copy of what a company submitted, identity and logo included, so that
-- the directory shows only what a platform admin has reviewed.
CREATE TABLE listings (
    id                  uuid PRIMARY KEY,
    company_id          uuid             NOT NULL REFERENCES companies ON DELETE CASCADE,
    state               text             NOT NULL CHECK (state IN ('pending', 'approved', 'rejected')),
    name                text             NOT NULL,
    country             text             NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    address             text             NOT NULL,
    phone               text             NOT NULL,
    email               text             NOT NULL,
    website             text             NOT NULL,
    registration_number text             NOT NULL,
    logo_key            text,
    description         text             NOT NULL,
    regions             jsonb            NOT NULL,
    skills              jsonb            NOT NULL,
    certifications      jsonb            NOT NULL,
    -- The name, and one region per line, without accents or capitals.
    folded_name         text COLLATE "C" NOT NULL,
    folded_regions      text             NOT NULL,
    rejection_reason    text,
    submitted_at        timestamptz      NOT NULL,
    CONSTRAINT listings_rejection_has_reason CHECK ((state = 'rejected') = (rejection_reason IS NOT NULL))
);
-- A company has at most one approved listing and one other.
CREATE UNIQUE INDEX listings_company ON listings (company_id, (state = 'approved'));
CREATE INDEX listings_name_order ON listings (state, folded_name, id);
CREATE INDEX listings_country_order ON listings (state, country, folded_name, id);
CREATE INDEX listings_search ON listings
    USING gin (folded_name gin_trgm_ops, folded_regions gin_trgm_ops, skills jsonb_path_ops)
    WITH (fastupdate = off);
CREATE TRIGGER listings_logo_deletion AFTER DELETE ON listings
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('logo_key');

CREATE TABLE conversations (
    id            uuid PRIMARY KEY,
    kind          text        NOT NULL CHECK (kind IN ('direct', 'site', 'company')),
    -- Identifies the parties, who have one conversation.
    party_key     text        NOT NULL UNIQUE,
    site_id       uuid REFERENCES sites ON DELETE CASCADE,
    company_id    uuid REFERENCES companies ON DELETE SET NULL,
    creator_id    uuid REFERENCES users ON DELETE SET NULL,
    last_sequence integer     NOT NULL,
    created_at    timestamptz NOT NULL,
    CONSTRAINT conversations_site_kind CHECK (kind <> 'site' OR site_id IS NOT NULL),
    CONSTRAINT conversations_company_kind CHECK (kind = 'company' OR company_id IS NULL)
);
CREATE INDEX conversations_site ON conversations (site_id);
CREATE INDEX conversations_company ON conversations (company_id);
CREATE INDEX conversations_creator ON conversations (creator_id, created_at);

-- The users whom a conversation names: the parties of a direct one, or the person who wrote to a company.
CREATE TABLE conversation_participants (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_participants_user ON conversation_participants (user_id);

-- Membership is computed and never stored, so it ends with the access to the site or company.
-- +goose StatementBegin
CREATE FUNCTION list_conversation_members(target_id uuid) RETURNS TABLE (member_id uuid)
LANGUAGE plpgsql STABLE ROWS 5 AS $$
DECLARE
    target conversations;
BEGIN
    SELECT * INTO target FROM conversations WHERE id = target_id;
    IF target.kind = 'site' THEN
        RETURN QUERY SELECT DISTINCT user_id FROM site_access WHERE site_id = target.site_id;
    ELSIF target.site_id IS NOT NULL THEN
        RETURN QUERY
            SELECT user_id FROM conversation_participants WHERE conversation_id = target_id
            INTERSECT
            SELECT user_id FROM site_access WHERE site_id = target.site_id;
    ELSE
        RETURN QUERY
            SELECT user_id FROM conversation_participants JOIN users ON users.id = user_id
            WHERE conversation_id = target_id AND deleted_at IS NULL
            UNION
            SELECT id FROM users WHERE administered_company_id = target.company_id AND deleted_at IS NULL;
    END IF;
END
$$;
-- +goose StatementEnd

-- A member's state in a conversation. It orders their list and grants no access.
CREATE TABLE inbox_entries (
    conversation_id uuid        NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    read_sequence   integer     NOT NULL,
    unread_count    integer     NOT NULL CHECK (unread_count >= 0),
    -- When the unread messages are due to be e-mailed. NULL once they are read or e-mailed.
    remind_at       timestamptz,
    active_at       timestamptz NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX inbox_entries_user ON inbox_entries (user_id, active_at, conversation_id);
CREATE INDEX inbox_entries_unread ON inbox_entries (user_id) WHERE unread_count > 0;
CREATE INDEX inbox_entries_reminder ON inbox_entries (remind_at) WHERE remind_at IS NOT NULL;

-- Lists a company's earlier conversations for a user who becomes one of its admins.
-- +goose StatementBegin
CREATE FUNCTION add_company_inbox_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO inbox_entries (conversation_id, user_id, read_sequence, unread_count, active_at)
    SELECT conversation_id, NEW.id, 0, 0, max(active_at)
    FROM conversations JOIN inbox_entries ON conversation_id = conversations.id
    WHERE company_id = NEW.administered_company_id
    GROUP BY conversation_id
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER users_company_inbox AFTER UPDATE OF role, company_id ON users
    FOR EACH ROW WHEN (NEW.role = 'company_admin') EXECUTE FUNCTION add_company_inbox_entries();

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    conversation_id uuid        NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence        integer     NOT NULL,
    sender_id       uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    body            text        NOT NULL CHECK (char_length(body) <= 4000),
    report_id       uuid REFERENCES reports ON DELETE SET NULL,
    quote_request   jsonb,
    -- The members who had blocked or reported the sender when the message was sent.
    hidden_from_ids jsonb,
    sent_at         timestamptz NOT NULL,
    removed_at      timestamptz,
    UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender ON messages (sender_id, sent_at);
CREATE INDEX messages_report ON messages (report_id) WHERE report_id IS NOT NULL;

CREATE TABLE message_photos (
    id              uuid PRIMARY KEY,
    conversation_id uuid        NOT NULL REFERENCES conversations ON DELETE CASCADE,
    uploader_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL between the upload and the sending of the message.
    message_id      uuid REFERENCES messages ON DELETE CASCADE,
    position        integer     NOT NULL,
    file_key        text        NOT NULL,
    thumbnail_key   text        NOT NULL,
    width_px        integer     NOT NULL,
    height_px       integer     NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX message_photos_conversation ON message_photos (conversation_id);
CREATE INDEX message_photos_uploader ON message_photos (uploader_id);
CREATE INDEX message_photos_message ON message_photos (message_id);
CREATE TRIGGER message_photos_file_deletion AFTER DELETE ON message_photos
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('file_key');
CREATE TRIGGER message_photos_thumbnail_deletion AFTER DELETE ON message_photos
    FOR EACH ROW EXECUTE FUNCTION queue_file_deletion('thumbnail_key');

CREATE TABLE user_blocks (
    blocker_id uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX user_blocks_blocked ON user_blocks (blocked_id);

CREATE TABLE message_reports (
    id            uuid PRIMARY KEY,
    message_id    uuid        NOT NULL REFERENCES messages ON DELETE CASCADE,
    reporter_id   uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    reason        text        NOT NULL CHECK (reason IN ('spam', 'abuse', 'fraud', 'other')),
    comment       text        NOT NULL,
    state         text        NOT NULL CHECK (state IN ('open', 'dismissed', 'upheld')),
    -- The sequence numbers of the messages that a moderator may read while the report is open.
    context_start integer     NOT NULL,
    context_end   integer     NOT NULL,
    created_at    timestamptz NOT NULL,
    UNIQUE (message_id, reporter_id)
);
CREATE INDEX message_reports_reporter ON message_reports (reporter_id);
CREATE INDEX message_reports_sender ON message_reports (sender_id);
CREATE INDEX message_reports_open ON message_reports (created_at, id) WHERE state = 'open';

CREATE TABLE suspensions (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    reason     text        NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX suspensions_created ON suspensions (created_at, user_id);

CREATE TABLE moderation_log_entries (
    id             uuid PRIMARY KEY,
    action         text        NOT NULL CHECK (action IN (
        'listing_approved', 'listing_verified', 'listing_rejected',
        'report_read', 'report_dismissed', 'report_upheld', 'suspension_lifted'
    )),
    moderator_id   uuid REFERENCES users ON DELETE SET NULL,
    moderator_name text        NOT NULL,
    -- The company, message report or user acted on. The entry outlives it, so this is no foreign key.
    subject_id     uuid        NOT NULL,
    subject_name   text        NOT NULL,
    reason         text        NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX moderation_log_entries_moderator ON moderation_log_entries (moderator_id);
-- A moderator's reading of a report is logged once.
CREATE UNIQUE INDEX moderation_log_entries_reading ON moderation_log_entries (subject_id, moderator_id)
    WHERE action = 'report_read';
