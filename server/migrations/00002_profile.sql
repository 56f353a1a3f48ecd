-- +goose Up
CREATE TABLE profiles (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    professional_id text NOT NULL,
    billing_id text NOT NULL,
    rpps text,
    postcode text NOT NULL,
    zone text NOT NULL,
    coordinates jsonb,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX profiles_version ON profiles (nurse_id, version);

-- +goose Down
DROP TABLE profiles;
