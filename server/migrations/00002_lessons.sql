-- +goose Up
CREATE TABLE lessons (
    id                uuid PRIMARY KEY, -- also the ID of its room
    title             text NOT NULL,
    teacher_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    class_id          uuid NOT NULL REFERENCES classes,
    series_id         uuid,
    starts_at         timestamptz NOT NULL,
    ends_at           timestamptz NOT NULL CHECK (ends_at > starts_at),
    status            text NOT NULL DEFAULT 'scheduled'
                      CHECK (status IN ('scheduled', 'live', 'ended', 'cancelled')),
    recording_enabled boolean NOT NULL DEFAULT false,
    opened_at         timestamptz,
    ended_at          timestamptz
);
CREATE INDEX lessons_teacher ON lessons (teacher_id, starts_at);
CREATE INDEX lessons_class ON lessons (class_id, starts_at);
CREATE INDEX lessons_series ON lessons (series_id, starts_at) WHERE series_id IS NOT NULL;
CREATE INDEX lessons_start ON lessons (starts_at);
CREATE INDEX lessons_live ON lessons (ends_at) WHERE status = 'live';

CREATE TABLE enrollments (
    lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (lesson_id, user_id)
);
CREATE INDEX enrollments_user ON enrollments (user_id, lesson_id);

-- +goose Down
DROP TABLE enrollments, lessons;
