-- +goose Up
CREATE TABLE recordings (
    id                  uuid PRIMARY KEY,
    lesson_id           uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
    playback_id         uuid NOT NULL UNIQUE, -- names the rendered files in signed URLs
    status              text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    is_capturing        boolean NOT NULL DEFAULT false,
    failed_render_count integer NOT NULL DEFAULT 0,
    duration_ms         bigint NOT NULL DEFAULT 0,
    aspect_ratio        double precision,
    created_at          timestamptz NOT NULL -- the time of the video's first frame
);
CREATE INDEX recordings_lesson ON recordings (lesson_id) INCLUDE (created_at, id);
CREATE INDEX recordings_creation ON recordings (created_at, id);
CREATE INDEX recordings_processing ON recordings (created_at) WHERE status = 'processing';

CREATE TABLE recording_progress (
    recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    position_sec integer NOT NULL,
    PRIMARY KEY (recording_id, user_id)
);
CREATE INDEX recording_progress_user ON recording_progress (user_id);

-- +goose Down
DROP TABLE recording_progress, recordings;
