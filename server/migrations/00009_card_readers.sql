-- +goose Up
CREATE TABLE card_readers (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    serial text NOT NULL,
    status text NOT NULL,
    last_seen_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX card_readers_version ON card_readers (nurse_id, version);

-- +goose Down
DROP TABLE card_readers;
