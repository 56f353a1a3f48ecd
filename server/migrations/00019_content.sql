-- +goose Up
CREATE TABLE content_items (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    media_url text,
    starts_at timestamptz,
    published_at timestamptz NOT NULL,
    is_withdrawn boolean NOT NULL,
    sort_key text COLLATE "C" NOT NULL
);
CREATE INDEX content_items_sort_key ON content_items (sort_key) WHERE NOT is_withdrawn;
CREATE INDEX content_items_kind ON content_items (kind, sort_key) WHERE NOT is_withdrawn;

CREATE TABLE discussion_questions (
    id uuid PRIMARY KEY,
    content_id uuid NOT NULL REFERENCES content_items (id),
    nurse_id uuid NOT NULL REFERENCES nurses (id) ON DELETE CASCADE,
    text text NOT NULL,
    asked_at timestamptz NOT NULL,
    answer text,
    agent_id uuid REFERENCES agents (id),
    is_hidden boolean NOT NULL,
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN is_hidden THEN 'hidden' WHEN answer IS NULL THEN 'unanswered' ELSE 'answered' END
    ) STORED,
    sort_key text COLLATE "C" NOT NULL
);
CREATE INDEX discussion_questions_content ON discussion_questions (content_id, sort_key);
CREATE INDEX discussion_questions_sort_key ON discussion_questions (sort_key);
CREATE INDEX discussion_questions_status ON discussion_questions (status, sort_key);
CREATE INDEX discussion_questions_nurse ON discussion_questions (nurse_id);

-- +goose Down
DROP TABLE discussion_questions;
DROP TABLE content_items;
