-- +goose Up
-- A thread's title and times are derived from its messages, so deleting them leaves no text behind.
CREATE TABLE threads (
    id      uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON threads (user_id);

-- question_id deletes an answer with its question, also when it finished after a deleted time range.
CREATE TABLE thread_messages (
    id          uuid PRIMARY KEY,
    thread_id   uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    question_id uuid REFERENCES thread_messages ON DELETE CASCADE,
    position    bigint GENERATED ALWAYS AS IDENTITY,
    role        text NOT NULL,
    text        text NOT NULL,
    details     jsonb NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON thread_messages (question_id);
CREATE INDEX ON thread_messages (thread_id, position);
CREATE INDEX ON thread_messages USING brin (created_at);

-- +goose Down
DROP TABLE thread_messages, threads;
