-- +goose Up
-- Every table that refers to a user does so with ON DELETE CASCADE: account deletion depends on it.
CREATE TABLE users (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email        text NOT NULL UNIQUE,
    display_name text NOT NULL,
    region       text NOT NULL,
    language     text NOT NULL,
    save_history boolean NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A request holds the hash of the mailed code, and after its verification that of the authorization code.
CREATE TABLE sign_in_requests (
    id                      text PRIMARY KEY,
    email                   text NOT NULL,
    redirect_uri            text NOT NULL,
    state                   text NOT NULL,
    code_challenge          text NOT NULL,
    language                text NOT NULL,
    theme                   text NOT NULL,
    mailed_code_hash        bytea,
    authorization_code_hash bytea UNIQUE,
    expires_at              timestamptz NOT NULL
);
CREATE INDEX ON sign_in_requests (email);

-- subject_hash is a keyed hash of an e-mail address or a client address.
CREATE TABLE sign_in_counters (
    subject_hash bytea NOT NULL,
    action       text NOT NULL,
    count        integer NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, action)
);

CREATE TABLE history_entries (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    query      text NOT NULL,
    input_type text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON history_entries (user_id, created_at, id);

-- A used entry id outlives its entry, so that a replayed request cannot restore a deleted search.
CREATE TABLE history_idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    used_on date NOT NULL DEFAULT current_date,
    PRIMARY KEY (user_id, id)
);

-- A flag without a row allows every region and language.
CREATE TABLE feature_flags (
    key               text PRIMARY KEY,
    allowed_regions   text[] NOT NULL,
    allowed_languages text[] NOT NULL
);

-- +goose Down
DROP TABLE feature_flags, history_idempotency_keys, history_entries, sign_in_counters, sign_in_requests, sessions, users;
