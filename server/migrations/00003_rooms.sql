-- +goose Up
-- The call of a lesson or consultation, with the same ID. The first join creates the row.
CREATE TABLE rooms (
    id                   uuid PRIMARY KEY,
    host_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_microphone_locked boolean NOT NULL DEFAULT false,
    is_chat_locked       boolean NOT NULL DEFAULT false,
    is_board_locked      boolean NOT NULL DEFAULT false,
    host_away_since      timestamptz,
    closed_at            timestamptz
);
CREATE INDEX rooms_host ON rooms (host_id);
CREATE INDEX rooms_open ON rooms (id) WHERE closed_at IS NULL;

CREATE TABLE breakout_groups (
    id        uuid PRIMARY KEY,
    room_id   uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    number    integer NOT NULL,
    closed_at timestamptz
);
CREATE INDEX breakout_groups_room ON breakout_groups (room_id);

CREATE TABLE participants (
    room_id         uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
    id              uuid NOT NULL, -- the user's ID, or the guest session's
    user_id         uuid REFERENCES users ON DELETE CASCADE, -- null for a guest
    display_name    text NOT NULL,
    role            text NOT NULL CHECK (role IN ('host', 'student', 'guest')),
    space_id        uuid NOT NULL, -- room_id, or the ID of a breakout group
    device_id       uuid NOT NULL,
    is_listener     boolean NOT NULL DEFAULT false,
    mute_count      integer NOT NULL DEFAULT 0,
    joined_at       timestamptz NOT NULL,
    left_at         timestamptz,
    removed_at      timestamptz,
    PRIMARY KEY (room_id, id)
);
CREATE INDEX participants_user ON participants (user_id);

CREATE TABLE hands (
    room_id        uuid NOT NULL,
    participant_id uuid NOT NULL,
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    raised_at      timestamptz NOT NULL,
    PRIMARY KEY (room_id, participant_id),
    FOREIGN KEY (room_id, participant_id) REFERENCES participants ON DELETE CASCADE
);

CREATE TABLE chat_messages (
    id             uuid PRIMARY KEY,
    thread_id      uuid NOT NULL, -- a space, or a mentor thread
    room_id        uuid REFERENCES rooms ON DELETE CASCADE, -- null in a mentor thread
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    client_id      uuid NOT NULL,
    sender_id      uuid NOT NULL,
    sender_user_id uuid REFERENCES users ON DELETE CASCADE, -- null for a guest
    sender_name    text NOT NULL,
    text           text NOT NULL, -- emptied when the message is deleted
    sent_at        timestamptz NOT NULL,
    deleted_at     timestamptz,
    UNIQUE (thread_id, sender_id, client_id)
);
CREATE INDEX chat_messages_thread ON chat_messages (thread_id, sequence);
CREATE INDEX chat_messages_room ON chat_messages (room_id) WHERE room_id IS NOT NULL;
CREATE INDEX chat_messages_sender ON chat_messages (sender_user_id);

-- +goose Down
DROP TABLE chat_messages, hands, participants, breakout_groups, rooms;
