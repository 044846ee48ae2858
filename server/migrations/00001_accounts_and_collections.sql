-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE server_state (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_state DEFAULT VALUES;

-- Every email column holds the trimmed, lower-case address.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL CHECK (char_length(display_name) <= 80),
    password_hash text,
    email_verified boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    can_reset_password boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE email_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE mail_outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    encrypted_body bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_next_attempt_at ON mail_outbox (next_attempt_at);

-- The defaults describe a tombstone, which has only an id, a version and deleted = true.
CREATE TABLE collections (
    id uuid PRIMARY KEY,
    name text NOT NULL DEFAULT '' CHECK (char_length(name) <= 80),
    search_name text COLLATE "C" NOT NULL DEFAULT '',
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
    icon text NOT NULL DEFAULT '',
    color text NOT NULL DEFAULT '',
    is_public boolean NOT NULL DEFAULT false,
    version bigint NOT NULL,
    item_count integer NOT NULL DEFAULT 0 CHECK (item_count >= 0),
    container_count integer NOT NULL DEFAULT 0 CHECK (container_count >= 0),
    field_count integer NOT NULL DEFAULT 0 CHECK (field_count >= 0),
    server_time bigint NOT NULL DEFAULT 0,
    timestamps jsonb NOT NULL DEFAULT '{}',
    deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (deleted OR name <> ''),
    CHECK (NOT (deleted AND is_public))
);
CREATE INDEX collections_public_order ON collections (search_name, id) WHERE is_public;
CREATE INDEX collections_public_search ON collections USING gin (search_name gin_trgm_ops) WHERE is_public;

CREATE TABLE memberships (
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('OWNER', 'ADMIN', 'WRITE', 'READ')),
    added_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (collection_id, user_id)
);
CREATE INDEX memberships_user_id ON memberships (user_id);
CREATE UNIQUE INDEX memberships_one_owner ON memberships (collection_id) WHERE role = 'OWNER';

-- The edit log records the rejected edits of former members, but nothing of other users.
CREATE TABLE former_members (
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (collection_id, user_id)
);
CREATE INDEX former_members_user_id ON former_members (user_id);

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    email text NOT NULL,
    invited_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'revoked', 'expired')),
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX invites_collection_id ON invites (collection_id);
CREATE INDEX invites_invited_by ON invites (invited_by);
CREATE UNIQUE INDEX invites_one_pending ON invites (email, collection_id) WHERE status = 'pending';

-- +goose Down
DROP TABLE invites, former_members, memberships, collections, mail_outbox, email_codes, sessions, users, server_state;
