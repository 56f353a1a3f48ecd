-- +goose Up
-- Every number in use, including those that only the gateway knew of after a restore.
CREATE TABLE invoice_numbers (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    number integer NOT NULL,
    invoice_id uuid NOT NULL,
    PRIMARY KEY (nurse_id, number),
    UNIQUE (invoice_id, nurse_id)
);

-- What only one invoice may bill: a visit, or a patient's daily fee for one date.
CREATE TABLE billed_items (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    item_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    PRIMARY KEY (nurse_id, item_id)
);

CREATE TABLE submissions (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    number integer NOT NULL,
    revision integer NOT NULL,
    content json NOT NULL,
    -- NULL until the gateway has answered.
    reply json,
    -- When the sweep next enqueues the submission.
    due_at timestamptz NOT NULL,
    leased_until timestamptz NOT NULL DEFAULT '-infinity',
    attempt_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (nurse_id, number, revision)
);
CREATE INDEX submissions_due ON submissions (due_at) WHERE reply IS NULL;

CREATE TABLE gateway_cursor (value text NOT NULL);
INSERT INTO gateway_cursor VALUES ('');

-- Events about a number that no invoice has. After a restore, a phone may offer that invoice.
CREATE TABLE unmatched_events (
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    number integer NOT NULL,
    id text NOT NULL,
    content json NOT NULL,
    PRIMARY KEY (nurse_id, number, id)
);

-- Events that break the gateway's contract or name no known nurse, kept for an operator.
CREATE TABLE invalid_events (
    id uuid PRIMARY KEY,
    content bytea NOT NULL,
    reason text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now()
);

-- +goose Down
DROP TABLE invalid_events;
DROP TABLE unmatched_events;
DROP TABLE gateway_cursor;
DROP TABLE submissions;
DROP TABLE billed_items;
DROP TABLE invoice_numbers;
