-- +goose Up
CREATE TABLE patients (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    last_name text NOT NULL,
    first_name text NOT NULL,
    birth_date date NOT NULL,
    ssn text NOT NULL,
    insured_name text,
    birth_rank integer NOT NULL,
    fund_code text,
    fund_scheme text NOT NULL,
    complementary_id text,
    member_no text,
    cover_start_on date,
    cover_end_on date,
    full_exemption boolean NOT NULL,
    is_palliative boolean NOT NULL,
    last_bsi_on date,
    address text NOT NULL,
    phone text,
    access_notes text,
    allergies text,
    contact_name text,
    contact_phone text,
    next_visit_note text,
    usual_travel jsonb,
    household_id uuid,
    coordinates jsonb,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX patients_version ON patients (nurse_id, version);

-- +goose Down
DROP TABLE patients;
