-- +goose Up
-- id is derived from content. An image that no foreign key references is removed after stored_at
-- has passed a grace period.
CREATE TABLE stored_images (
    id        text PRIMARY KEY,
    content   bytea NOT NULL,
    stored_at timestamptz NOT NULL DEFAULT now()
);
-- JPEG and PNG do not compress further.
ALTER TABLE stored_images ALTER COLUMN content SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE stored_images;
