-- +goose Up
-- A row is never updated: a changed page gets a new id, so caches can be keyed by id.
CREATE TABLE pages (
    id           bigint PRIMARY KEY,
    url          text COLLATE "C" NOT NULL UNIQUE,
    host         text NOT NULL,
    title        text NOT NULL,
    body         text NOT NULL,
    language     text NOT NULL,
    site_name    text NOT NULL,
    published_at timestamptz,
    spam_score   double precision NOT NULL,
    icon_id      text,
    image_id     text,
    business     jsonb,
    -- The last digits of the business's number, by which text that quotes it is recognized.
    phone_key    text,
    content_hash bigint NOT NULL
);
CREATE SEQUENCE page_ids;
CREATE INDEX pages_phone_key ON pages (phone_key) WHERE phone_key IS NOT NULL;

-- An immutable part of the index. Segments cover disjoint ranges of page ids.
-- internal/index/encoding.go defines the binary formats.
CREATE TABLE segments (
    id             integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    first_page_id  bigint NOT NULL,
    last_page_id   bigint NOT NULL,
    page_count     integer NOT NULL,
    analyzers      text[] NOT NULL,
    records        bytea NOT NULL,
    frequent_terms bytea NOT NULL,
    vocabulary     bytea NOT NULL
);

CREATE TABLE postings (
    term       bigint NOT NULL,
    segment_id integer NOT NULL,
    data       bytea NOT NULL,
    PRIMARY KEY (segment_id, term)
);
-- The data is already compact, so compressing it only costs time.
ALTER TABLE postings ALTER COLUMN data SET STORAGE EXTERNAL;
ALTER TABLE segments ALTER COLUMN records SET STORAGE EXTERNAL,
    ALTER COLUMN frequent_terms SET STORAGE EXTERNAL,
    ALTER COLUMN vocabulary SET STORAGE EXTERNAL;

-- Deleted pages that a segment still lists.
CREATE TABLE tombstones (page_id bigint PRIMARY KEY);

CREATE TABLE completions (
    page_id bigint NOT NULL,
    key     text COLLATE "C" NOT NULL,
    phrase  text NOT NULL
);
CREATE INDEX completions_key ON completions (key);
CREATE INDEX completions_page_id ON completions (page_id);

CREATE TABLE blocked_hosts (host text PRIMARY KEY);

CREATE TABLE verified_businesses (
    url          text COLLATE "C" PRIMARY KEY,
    phone_digits text NOT NULL
);

-- +goose Down
DROP TABLE verified_businesses, blocked_hosts, completions, tombstones, postings, segments, pages;
DROP SEQUENCE page_ids;
