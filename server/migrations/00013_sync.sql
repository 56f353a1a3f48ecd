-- +goose Up
-- One row. The restore command replaces its epoch.
CREATE TABLE sync_epoch (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    restored_at timestamptz
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE version_counters (
    nurse_id uuid PRIMARY KEY REFERENCES nurses (id) ON DELETE CASCADE,
    version bigint NOT NULL DEFAULT 0,
    -- The version that the last restored backup held.
    restored_version bigint NOT NULL DEFAULT 0
);

CREATE TABLE tombstones (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    entity text NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id, entity)
);
CREATE INDEX tombstones_version ON tombstones (nurse_id, version);

CREATE TABLE mutation_outcomes (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    record_id uuid NOT NULL,
    -- Names only, never values. Null when the mutation changed nothing.
    changed_fields jsonb,
    refusal jsonb,
    applied_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX mutation_outcomes_applied_at ON mutation_outcomes USING brin (applied_at);

-- The most recent offer of each record since the last restore.
CREATE TABLE record_offers (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    record_id uuid NOT NULL,
    cursor_version bigint NOT NULL,
    PRIMARY KEY (nurse_id, record_id)
);

-- Deleting a patient reads these tables, which grow with every visit.
CREATE INDEX visits_patient ON visits (patient_id);
CREATE INDEX invoices_patient ON invoices (patient_id);
CREATE INDEX vital_signs_patient ON vital_signs (patient_id);

-- +goose Down
DROP INDEX visits_patient, invoices_patient, vital_signs_patient;
DROP TABLE record_offers;
DROP TABLE mutation_outcomes;
DROP TABLE tombstones;
DROP TABLE version_counters;
DROP TABLE sync_epoch;
