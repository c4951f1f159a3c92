-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL UNIQUE, -- trimmed and lower-cased
    display_name          text NOT NULL,
    role                  text NOT NULL CHECK (role IN ('student', 'teacher', 'mentor')),
    locale                text NOT NULL CHECK (locale IN ('uk', 'ru', 'en')),
    mentor_id             uuid REFERENCES users ON DELETE SET NULL,
    password_hash         text NOT NULL DEFAULT '', -- empty until a password is set
    password_set_at       timestamptz, -- null for a hash that came from the roster
    reminders_enabled     boolean NOT NULL DEFAULT true,
    deletion_requested_at timestamptz,
    deactivated_at        timestamptz,
    created_at            timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_mentor ON users (mentor_id);

CREATE TABLE classes (
    id   uuid PRIMARY KEY,
    name text NOT NULL UNIQUE
);
CREATE INDEX classes_order ON classes (length(substring(name FROM '^[0-9]*')), name);

CREATE TABLE class_members (
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (class_id, user_id)
);
CREATE INDEX class_members_user ON class_members (user_id);

-- One row per sign-in. Its refresh tokens form a family; deleting the row revokes them all.
CREATE TABLE sessions (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation          integer NOT NULL,
    token_hash          bytea NOT NULL,
    previous_token_hash bytea,
    expires_at          timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

-- The one guest of a consultation. The ID is also the guest's participant ID.
CREATE TABLE guest_sessions (
    id           uuid PRIMARY KEY,
    room_id      uuid NOT NULL UNIQUE,
    display_name text NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE guest_sessions, sessions, class_members, classes, users;
