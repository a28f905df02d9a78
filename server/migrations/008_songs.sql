-- +goose Up
-- The keys are the title and artist without case, accents and punctuation.
CREATE TABLE songs (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title      text NOT NULL,
    artist     text NOT NULL,
    title_key  text NOT NULL,
    artist_key text NOT NULL,
    cover_id   text REFERENCES stored_images (id),
    UNIQUE (title_key, artist_key)
);
CREATE INDEX songs_cover_id ON songs (cover_id);

-- One row for each imported file: the spectral peaks of a recording, or the notes of a melody.
-- A song has any number of both.
CREATE TABLE song_versions (
    path    text  NOT NULL,
    digest  bytea NOT NULL,
    song_id uuid  NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    kind    text  NOT NULL CHECK (kind IN ('recording', 'melody')),
    content bytea NOT NULL,
    PRIMARY KEY (path, digest)
);
CREATE INDEX song_versions_song_id ON song_versions (song_id);

-- +goose Down
DROP TABLE song_versions, songs;
