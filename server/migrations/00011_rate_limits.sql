-- +goose Up
CREATE TABLE rate_limits (
    key bytea PRIMARY KEY,
    request_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits;
