-- +goose Up
CREATE TABLE support_tickets (
    id uuid PRIMARY KEY,
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    type text NOT NULL,
    status text NOT NULL,
    opened_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    due_by timestamptz,
    exchange_status text,
    reader_id uuid,
    last_message_id uuid,
    read_until timestamptz NOT NULL,
    sort_key text COLLATE "C" NOT NULL
);
CREATE INDEX support_tickets_nurse ON support_tickets (nurse_id, updated_at);
CREATE INDEX support_tickets_sort_key ON support_tickets (sort_key);
CREATE INDEX support_tickets_status ON support_tickets (status, sort_key);
CREATE UNIQUE INDEX support_tickets_requested_exchange ON support_tickets (nurse_id) WHERE exchange_status = 'requested';

CREATE TABLE support_messages (
    ticket_id uuid NOT NULL REFERENCES support_tickets (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    agent_id uuid REFERENCES agents (id),
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (ticket_id, id),
    UNIQUE (ticket_id, sent_at)
);

-- +goose Down
DROP TABLE support_messages;
DROP TABLE support_tickets;
