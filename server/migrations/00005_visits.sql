-- +goose Up
CREATE TABLE visits (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    patient_id uuid NOT NULL,
    slot_at timestamp,
    planned_at timestamp NOT NULL,
    status text NOT NULL,
    planned_acts jsonb NOT NULL,
    performed_acts jsonb NOT NULL,
    given_treatments jsonb NOT NULL,
    performed_at timestamp,
    care_location text NOT NULL,
    travel jsonb,
    is_urgent boolean NOT NULL,
    is_pinned boolean NOT NULL,
    tour_move jsonb,
    note text,
    skip_reason text,
    validated_at timestamptz,
    invoice_id uuid,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX visits_version ON visits (nurse_id, version);

-- +goose Down
DROP TABLE visits;
