-- +goose Up
-- Prescriptions whose directory may hold photos that they no longer list.
CREATE TABLE photo_cleanups (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    prescription_id uuid NOT NULL,
    PRIMARY KEY (nurse_id, prescription_id)
);

-- +goose Down
DROP TABLE photo_cleanups;
