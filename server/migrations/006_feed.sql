-- +goose Up
CREATE TABLE interests (
    id   integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL
);
CREATE UNIQUE INDEX ON interests (lower(name));

CREATE TABLE feeds (
    id              integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    url             text NOT NULL,
    interest_id     integer NOT NULL REFERENCES interests,
    title           text NOT NULL DEFAULT '',
    icon_id         text REFERENCES stored_images (id),
    etag            text NOT NULL DEFAULT '',
    last_modified   text NOT NULL DEFAULT '',
    failure_count   integer NOT NULL DEFAULT 0,
    last_error      text NOT NULL DEFAULT '',
    next_refresh_at timestamptz NOT NULL,
    UNIQUE (url, interest_id)
);
CREATE INDEX ON feeds (icon_id);

-- One story, however many feeds list it. published_at never changes, which keeps cursors valid.
CREATE TABLE feed_cards (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    url              text COLLATE "C" NOT NULL UNIQUE,
    kind             text NOT NULL,
    title            text NOT NULL,
    summary          text NOT NULL,
    source_image_url text NOT NULL,
    image_id         text REFERENCES stored_images (id),
    published_at     timestamptz NOT NULL
);
CREATE INDEX ON feed_cards (image_id);

-- A feed's listing of a card. interest_id and published_at are copies for the ranking index.
CREATE TABLE feed_items (
    card_id      bigint NOT NULL REFERENCES feed_cards ON DELETE CASCADE,
    feed_id      integer NOT NULL REFERENCES feeds ON DELETE CASCADE,
    guid         text NOT NULL,
    interest_id  integer NOT NULL,
    published_at timestamptz NOT NULL,
    PRIMARY KEY (card_id, feed_id)
);
CREATE INDEX ON feed_items (interest_id, published_at, card_id);
CREATE INDEX ON feed_items (feed_id, guid);

-- Weights are whole tenths, so that ten dismissals reach exactly 0.
CREATE TABLE followed_interests (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    interest_id   integer NOT NULL REFERENCES interests,
    weight_tenths integer NOT NULL CHECK (weight_tenths BETWEEN 0 AND 10),
    PRIMARY KEY (user_id, interest_id)
);

-- lowered_interest_id is the interest whose weight an undo restores, if the dismissal lowered one.
CREATE TABLE dismissed_cards (
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    card_id             bigint NOT NULL REFERENCES feed_cards ON DELETE CASCADE,
    lowered_interest_id integer REFERENCES interests,
    PRIMARY KEY (user_id, card_id)
);
CREATE INDEX ON dismissed_cards (card_id);

-- +goose Down
DROP TABLE dismissed_cards, followed_interests, feed_items, feed_cards, feeds, interests;
