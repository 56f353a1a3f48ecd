-- +goose Up
CREATE TABLE invoices (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    patient_id uuid NOT NULL,
    visit_ids jsonb NOT NULL,
    care_date date NOT NULL,
    number integer,
    revision integer NOT NULL,
    status text NOT NULL,
    mode text NOT NULL,
    tariff_version text,
    lines jsonb NOT NULL,
    total_cents integer NOT NULL,
    fund_share_cents integer NOT NULL,
    complementary_share_cents integer NOT NULL,
    patient_share_cents integer NOT NULL,
    bills_remainder_to_patient boolean NOT NULL,
    patient jsonb NOT NULL,
    prescriptions jsonb NOT NULL,
    previous_revision jsonb,
    created_at timestamptz NOT NULL,
    queued_at timestamptz,
    paper_sheet_sent_on date,
    write_offs jsonb NOT NULL DEFAULT '[]',
    rejections jsonb NOT NULL DEFAULT '[]',
    events jsonb NOT NULL DEFAULT '[]',
    paid_cents bigint NOT NULL DEFAULT 0,
    paid_on date,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX invoices_version ON invoices (nurse_id, version);
CREATE UNIQUE INDEX invoices_number ON invoices (nurse_id, number) WHERE number IS NOT NULL;

CREATE TABLE remittances (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    payer text NOT NULL,
    reference text NOT NULL,
    amount_cents integer NOT NULL,
    paid_on date NOT NULL,
    reconciled_on date,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX remittances_version ON remittances (nurse_id, version);

CREATE TABLE payments (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    invoice_id uuid,
    invoice_number integer,
    remittance_id uuid,
    is_matched boolean NOT NULL,
    payer text NOT NULL,
    method text NOT NULL,
    -- The unexplained part of a remittance is a sum of items, which can exceed an integer.
    amount_cents bigint NOT NULL,
    paid_on date NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (nurse_id, id)
);
CREATE INDEX payments_version ON payments (nurse_id, version);

-- +goose Down
DROP TABLE payments;
DROP TABLE remittances;
DROP TABLE invoices;
