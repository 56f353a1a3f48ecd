-- +goose Up
CREATE TABLE nurses (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE nurses;
