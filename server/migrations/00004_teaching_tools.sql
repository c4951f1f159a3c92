-- +goose Up
CREATE TABLE boards (
    space_id         uuid PRIMARY KEY, -- room_id, or the ID of a breakout group
    room_id          uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    revision         integer NOT NULL DEFAULT 0, -- incremented by each stroke, erase and clear
    cleared_revision integer NOT NULL DEFAULT 0,
    opened_at        timestamptz
);
CREATE INDEX boards_room ON boards (room_id);

-- Erase, undo and clear set deleted_at and keep the row, so that a recording can replay the board.
CREATE TABLE board_strokes (
    space_id         uuid NOT NULL REFERENCES boards ON DELETE CASCADE,
    revision         integer NOT NULL,
    id               uuid NOT NULL,
    author_id        uuid NOT NULL,
    author_user_id   uuid REFERENCES users ON DELETE CASCADE, -- null for a guest
    tool             text NOT NULL CHECK (tool IN ('pen', 'shape', 'text')),
    shape            text,
    color            text NOT NULL,
    size             integer NOT NULL,
    path             text NOT NULL, -- the points as an encoded polyline with 4 decimals
    text             text,
    created_at       timestamptz NOT NULL,
    deleted_at       timestamptz,
    deleted_revision integer,
    PRIMARY KEY (space_id, revision),
    UNIQUE (space_id, id)
);
CREATE INDEX board_strokes_visible ON board_strokes (space_id, revision) WHERE deleted_at IS NULL;
CREATE INDEX board_strokes_deleted ON board_strokes (space_id, deleted_revision)
    WHERE deleted_revision IS NOT NULL;
CREATE INDEX board_strokes_author ON board_strokes (author_user_id);

CREATE TABLE polls (
    id         uuid PRIMARY KEY,
    room_id    uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    question   text NOT NULL,
    options    jsonb NOT NULL CHECK (jsonb_array_length(options) BETWEEN 2 AND 6),
    status     text NOT NULL CHECK (status IN ('open', 'closed')),
    created_at timestamptz NOT NULL
);
CREATE INDEX polls_room ON polls (room_id, sequence);
CREATE UNIQUE INDEX polls_one_open ON polls (room_id) WHERE status = 'open';

CREATE TABLE poll_votes (
    poll_id       uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
    voter_id      uuid NOT NULL,
    voter_user_id uuid REFERENCES users ON DELETE CASCADE, -- null for a guest
    option_index  integer NOT NULL CHECK (option_index BETWEEN 0 AND 5),
    PRIMARY KEY (poll_id, voter_id)
);
CREATE INDEX poll_votes_voter ON poll_votes (voter_user_id);

CREATE TABLE shared_videos (
    room_id      uuid PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
    id           uuid NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('file', 'youtube', 'recording')),
    source       text NOT NULL, -- an HTTPS URL, a YouTube video ID or a recording ID
    title        text NOT NULL,
    playing      boolean NOT NULL,
    position_sec double precision NOT NULL,
    started_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE shared_videos, poll_votes, polls, board_strokes, boards;
