-- +goose Up
-- A Bloom filter of the segment's terms. The default has one bit, which is set, so it admits every term.
ALTER TABLE segments ADD COLUMN term_filter bytea NOT NULL
    DEFAULT int8send(1) || int8send(1) || int8send(1) || int8send(1);
ALTER TABLE segments ALTER COLUMN term_filter SET STORAGE EXTERNAL;

-- +goose Down
ALTER TABLE segments DROP COLUMN term_filter;
