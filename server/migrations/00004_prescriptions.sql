-- +goose Up
CREATE TABLE prescriptions (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    patient_id uuid NOT NULL,
    prescriber_id text NOT NULL,
    prescriber_name text,
    issued_on date NOT NULL,
    start_on date NOT NULL,
    duration_days integer NOT NULL,
    status text NOT NULL,
    ended_on date,
    exemption text,
    requires_night_care boolean NOT NULL,
    requires_daily_care boolean NOT NULL,
    has_prior_agreement boolean NOT NULL,
    care_location text NOT NULL,
    acts jsonb NOT NULL,
    treatments jsonb NOT NULL,
    suspensions jsonb NOT NULL,
    photo_ids jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX prescriptions_version ON prescriptions (nurse_id, version);

-- +goose Down
DROP TABLE prescriptions;
