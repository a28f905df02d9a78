-- +goose Up
ALTER TABLE pages ADD COLUMN aliases text[];

-- +goose Down
ALTER TABLE pages DROP COLUMN aliases;
