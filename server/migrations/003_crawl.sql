-- +goose Up
-- id is derived from content. An image that nothing references is removed after stored_at
-- has passed a grace period.
CREATE TABLE stored_images (
    id        text PRIMARY KEY,
    content   bytea NOT NULL,
    stored_at timestamptz NOT NULL DEFAULT now()
);
-- JPEG and PNG do not compress further.
ALTER TABLE stored_images ALTER COLUMN content SET STORAGE EXTERNAL;

-- The page and the site on which a paragraph was first seen. Copies raise the spam score.
CREATE TABLE paragraph_fingerprints (
    hash bigint PRIMARY KEY,
    url  text NOT NULL,
    site text NOT NULL
);
CREATE INDEX paragraph_fingerprints_url ON paragraph_fingerprints (url);

-- A host is a scheme, a name and a port. One process at a time crawls it, under an advisory lock.
CREATE TABLE crawl_hosts (
    id                integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    origin            text NOT NULL UNIQUE,
    -- The name as blocked_hosts spells it.
    name              text NOT NULL,
    -- Links are followed to URLs that start with one of these. A host of feed items only has none.
    prefixes          text[] NOT NULL DEFAULT '{}',
    max_pages         integer NOT NULL DEFAULT 0,
    -- Set from the start of `querent crawl` to its end, so that the next run resumes.
    unfinished_since  timestamptz,
    delay             interval NOT NULL,
    next_request_at   timestamptz NOT NULL DEFAULT now(),
    robots_txt        bytea NOT NULL DEFAULT '',
    robots_expires_at timestamptz NOT NULL DEFAULT now()
);

-- The frontier, and the outcome of the latest visit of each URL.
CREATE TABLE crawl_urls (
    url              text COLLATE "C" PRIMARY KEY,
    host_id          integer NOT NULL REFERENCES crawl_hosts,
    source           text NOT NULL CHECK (source IN ('seed', 'link', 'sitemap', 'feed')),
    depth            integer NOT NULL,
    -- A failed visit leaves the state as it was and sets failure_count.
    state            text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'indexed', 'duplicate', 'redirect', 'gone', 'disallowed', 'skipped')),
    -- Infinite for a new URL beyond the host's max_pages.
    due_at           timestamptz NOT NULL DEFAULT now(),
    visited_at       timestamptz,
    revisit_interval interval NOT NULL DEFAULT '0',
    etag             text NOT NULL DEFAULT '',
    last_modified    text NOT NULL DEFAULT '',
    content_hash     bigint NOT NULL DEFAULT 0,
    -- The original of a duplicate, or the target of a redirect.
    target_url       text COLLATE "C" NOT NULL DEFAULT '',
    failure_count    integer NOT NULL DEFAULT 0,
    failure          text NOT NULL DEFAULT ''
);
CREATE INDEX crawl_urls_due ON crawl_urls (host_id, due_at, depth);
CREATE INDEX crawl_urls_content ON crawl_urls (host_id, content_hash) WHERE state = 'indexed';
CREATE INDEX crawl_urls_duplicates ON crawl_urls (target_url) WHERE state = 'duplicate';

-- What `querent remove pages` has removed. The crawler does not add it again.
CREATE TABLE crawl_exclusions (
    url       text COLLATE "C" PRIMARY KEY,
    is_prefix boolean NOT NULL
);

-- +goose Down
DROP TABLE crawl_exclusions, crawl_urls, crawl_hosts, paragraph_fingerprints, stored_images;
