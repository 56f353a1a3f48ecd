-- +goose Up
CREATE TABLE agents (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    password_hash text NOT NULL,
    -- Every token carries it, so changing it revokes them all.
    session_id uuid NOT NULL,
    is_disabled boolean NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE agents;
