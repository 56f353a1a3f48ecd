-- +goose Up
CREATE TABLE nurses (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    nurse_id uuid NOT NULL REFERENCES nurses (id),
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_nurse ON sessions (nurse_id);

CREATE TABLE password_resets (
    nurse_id uuid PRIMARY KEY REFERENCES nurses (id),
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets, sessions, nurses;
