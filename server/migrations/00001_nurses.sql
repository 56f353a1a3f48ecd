-- +goose Up
CREATE TABLE nurses (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_nurse ON sessions (nurse_id);

-- A row exists for an unknown address too, so that requests cost the same with or without an account.
CREATE TABLE password_resets (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    language text NOT NULL,
    code_hash bytea,
    failure_count integer NOT NULL,
    mail_due_at timestamptz,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets, sessions, nurses;
