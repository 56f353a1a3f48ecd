-- +goose Up
CREATE TABLE ads (
    id uuid PRIMARY KEY,
    advertiser text NOT NULL,
    description text NOT NULL,
    target_url text NOT NULL,
    image bytea NOT NULL,
    image_type text NOT NULL,
    image_width integer NOT NULL,
    image_height integer NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ads;
