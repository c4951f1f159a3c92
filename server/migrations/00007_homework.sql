-- +goose Up
CREATE TABLE uploads (
    id           uuid PRIMARY KEY,
    owner_id     uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name         text        NOT NULL,
    size_bytes   bigint      NOT NULL,
    mime         text        NOT NULL,
    -- The time of the upload or of its latest attachment. The sweep counts from it.
    last_used_at timestamptz NOT NULL
);
CREATE INDEX uploads_owner ON uploads (owner_id);

CREATE TABLE homework (
    id         uuid PRIMARY KEY,
    author_id  uuid REFERENCES users (id) ON DELETE SET NULL,
    class_id   uuid        NOT NULL REFERENCES classes (id) ON DELETE CASCADE,
    lesson_id  uuid REFERENCES lessons (id) ON DELETE SET NULL,
    title      text        NOT NULL,
    body       text        NOT NULL,
    due_at     timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX homework_author ON homework (author_id);
CREATE INDEX homework_class ON homework (class_id);
CREATE INDEX homework_lesson ON homework (lesson_id);

CREATE TABLE homework_files (
    homework_id uuid    NOT NULL REFERENCES homework (id) ON DELETE CASCADE,
    upload_id   uuid    NOT NULL REFERENCES uploads (id) ON DELETE CASCADE,
    position    integer NOT NULL,
    PRIMARY KEY (homework_id, upload_id)
);
CREATE INDEX homework_files_upload ON homework_files (upload_id);

-- text is the submitted version, which reviewers see. draft_text is the student's private
-- working copy, and is NULL while there are no unsubmitted edits.
CREATE TABLE submissions (
    id           uuid PRIMARY KEY,
    homework_id  uuid    NOT NULL REFERENCES homework (id) ON DELETE CASCADE,
    student_id   uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status       text    NOT NULL CHECK (status IN ('draft', 'submitted', 'reviewed')),
    version      integer NOT NULL,
    text         text    NOT NULL,
    draft_text   text,
    submitted_at timestamptz,
    grade        text,
    comment      text,
    reviewer_id  uuid REFERENCES users (id) ON DELETE SET NULL,
    reviewed_at  timestamptz,
    UNIQUE (homework_id, student_id)
);
CREATE INDEX submissions_student ON submissions (student_id);
CREATE INDEX submissions_reviewer ON submissions (reviewer_id);
CREATE INDEX submissions_unreviewed ON submissions (homework_id, student_id) WHERE status = 'submitted';

CREATE TABLE submission_files (
    submission_id uuid    NOT NULL REFERENCES submissions (id) ON DELETE CASCADE,
    upload_id     uuid    NOT NULL REFERENCES uploads (id) ON DELETE CASCADE,
    is_draft      boolean NOT NULL,
    position      integer NOT NULL,
    PRIMARY KEY (submission_id, is_draft, upload_id)
);
CREATE INDEX submission_files_upload ON submission_files (upload_id);

CREATE VIEW unattached_uploads AS
SELECT id, owner_id
FROM uploads
WHERE NOT EXISTS (SELECT FROM homework_files WHERE upload_id = uploads.id)
  AND NOT EXISTS (SELECT FROM submission_files WHERE upload_id = uploads.id);

-- +goose Down
DROP VIEW unattached_uploads;
DROP TABLE submission_files, submissions, homework_files, homework, uploads;
