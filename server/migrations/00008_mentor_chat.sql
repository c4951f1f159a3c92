-- +goose Up
CREATE TABLE mentor_threads (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(), -- chat_messages.thread_id
    student_id            uuid   NOT NULL REFERENCES users ON DELETE CASCADE,
    mentor_id             uuid   NOT NULL REFERENCES users ON DELETE CASCADE,
    student_read_sequence bigint NOT NULL DEFAULT 0,
    mentor_read_sequence  bigint NOT NULL DEFAULT 0,
    UNIQUE (student_id, mentor_id)
);
CREATE INDEX mentor_threads_mentor ON mentor_threads (mentor_id);

-- chat_messages.thread_id cannot be a foreign key, because it also holds the IDs of spaces.
-- This trigger is its ON DELETE CASCADE: erasing a student erases the mentor's replies too.
-- +goose StatementBegin
CREATE FUNCTION delete_mentor_thread_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM chat_messages WHERE thread_id = OLD.id;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER mentor_threads_cascade AFTER DELETE ON mentor_threads
    FOR EACH ROW EXECUTE FUNCTION delete_mentor_thread_messages();

-- +goose Down
DROP TABLE mentor_threads;
DROP FUNCTION delete_mentor_thread_messages;
