CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Cleared at deletion, so that the same Apple user can start a new account at once.
    apple_sub text UNIQUE,
    role text CHECK (role IN ('parent', 'teacher', 'editor')),
    ui_language text NOT NULL CHECK (ui_language IN ('hi', 'en')),
    email text,
    apple_client_id text NOT NULL,
    encrypted_apple_token bytea,
    consent_version integer,
    consented_at timestamptz,
    -- Incremented by every progress write of the family. Its row lock orders those commits.
    sync_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE nonces (
    nonce_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    previous_token_hash bytea UNIQUE,
    -- NULL once the account is purged: the token then only tells a phone to erase its data.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE children (
    id uuid PRIMARY KEY,
    parent_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    display_name text NOT NULL,
    class_number integer NOT NULL CHECK (class_number BETWEEN 1 AND 12),
    avatar text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON children (parent_id);

CREATE TABLE deleted_children (
    parent_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (parent_id, id)
);
