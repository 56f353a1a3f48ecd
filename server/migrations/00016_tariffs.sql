-- +goose Up
-- Versions published at run time. Those that ship with the server are files.
CREATE TABLE tariff_tables (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    version text NOT NULL UNIQUE,
    content jsonb NOT NULL,
    published_at timestamptz NOT NULL DEFAULT now()
);

-- +goose Down
DROP TABLE tariff_tables;
