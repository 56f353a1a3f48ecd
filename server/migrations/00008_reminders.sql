-- +goose Up
CREATE TABLE reminders (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    patient_id uuid,
    kind text NOT NULL,
    subject_id uuid,
    text text NOT NULL,
    due_at timestamp NOT NULL,
    auto boolean NOT NULL,
    done boolean NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX reminders_version ON reminders (nurse_id, version);

-- +goose Down
DROP TABLE reminders;
