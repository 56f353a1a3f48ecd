-- +goose Up
CREATE TABLE service_activations (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    service text NOT NULL,
    active boolean NOT NULL,
    since date NOT NULL,
    care_timings jsonb NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX service_activations_version ON service_activations (nurse_id, version);

CREATE TABLE expenses (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    category text NOT NULL,
    label text NOT NULL,
    amount_cents integer NOT NULL,
    spent_on date NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX expenses_version ON expenses (nurse_id, version);

CREATE TABLE teleconsultations (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    patient_id uuid NOT NULL,
    visit_id uuid NOT NULL,
    doctor_name text NOT NULL,
    video_url text,
    consented_at timestamptz,
    outcome text,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX teleconsultations_version ON teleconsultations (nurse_id, version);

-- +goose Down
DROP TABLE teleconsultations;
DROP TABLE expenses;
DROP TABLE service_activations;
