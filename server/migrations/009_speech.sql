-- +goose Up
-- PocketSphinx's language model, built from the pages at one version of the text index.
CREATE TABLE speech_models (
    language       text PRIMARY KEY DEFAULT 'en' CHECK (language = 'en'),
    index_version  bigint NOT NULL,
    language_model bytea NOT NULL,
    dictionary     bytea NOT NULL
);
-- The model is already bit-packed, so compressing it only costs time.
ALTER TABLE speech_models ALTER COLUMN language_model SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE speech_models;
