-- +goose Up
-- The transaction that changes an index increments its version. Caches are keyed by it.
CREATE TABLE index_versions (
    name    text PRIMARY KEY,
    version bigint NOT NULL DEFAULT 0
);
INSERT INTO index_versions (name) VALUES ('text'), ('images'), ('songs');

-- +goose Down
DROP TABLE index_versions;
