-- +goose Up
CREATE TABLE audit_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    occurred_at timestamptz NOT NULL,
    actor_id uuid NOT NULL,
    session_id uuid,
    action text NOT NULL,
    status integer NOT NULL,
    client_address text NOT NULL,
    resource_ids jsonb
);
CREATE INDEX audit_events_actor ON audit_events (actor_id, occurred_at);
CREATE INDEX audit_events_time ON audit_events USING brin (occurred_at);

-- +goose Down
DROP TABLE audit_events;
