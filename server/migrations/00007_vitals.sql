-- +goose Up
CREATE TABLE vital_signs (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    visit_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    measured_at timestamp NOT NULL,
    type text NOT NULL,
    value double precision NOT NULL,
    source text NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX vital_signs_version ON vital_signs (nurse_id, version);

-- +goose Down
DROP TABLE vital_signs;
