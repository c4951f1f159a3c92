-- +goose Up

-- A copy of lessons.class_id, which never changes. Its index lets a list read only the newest
-- recordings of each class.
ALTER TABLE recordings ADD COLUMN class_id uuid;
UPDATE recordings SET class_id = lessons.class_id FROM lessons WHERE lessons.id = lesson_id;
ALTER TABLE recordings ALTER COLUMN class_id SET NOT NULL;
CREATE INDEX recordings_class ON recordings (class_id, created_at, id) INCLUDE (lesson_id);

-- +goose StatementBegin
CREATE FUNCTION set_recording_class() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.class_id := (SELECT class_id FROM lessons WHERE id = NEW.lesson_id);
    RETURN NEW;
END $$;
-- +goose StatementEnd
CREATE TRIGGER recordings_copy_class BEFORE INSERT ON recordings
    FOR EACH ROW EXECUTE FUNCTION set_recording_class();

-- The classes that each user has left. Only members are enrolled, so this table and class_members
-- together name the class of every enrollment. A row stays if the user returns to the class.
CREATE TABLE former_class_members (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    PRIMARY KEY (user_id, class_id)
);
INSERT INTO former_class_members (user_id, class_id)
    SELECT DISTINCT user_id, class_id FROM enrollments JOIN lessons ON lessons.id = lesson_id
    WHERE NOT EXISTS (SELECT FROM class_members WHERE class_id = lessons.class_id AND user_id = enrollments.user_id);

-- +goose Down
DROP TABLE former_class_members;
DROP TRIGGER recordings_copy_class ON recordings;
DROP FUNCTION set_recording_class;
ALTER TABLE recordings DROP COLUMN class_id;
