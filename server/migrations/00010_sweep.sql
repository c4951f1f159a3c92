-- +goose Up

-- Users whose schedule an operator command has changed. The server tells them and deletes the rows.
-- user_id is not unique: a row that is being deleted must not absorb an uncommitted change.
CREATE TABLE schedule_changes (
    id      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX schedule_changes_user ON schedule_changes (user_id);

-- The session that last joined. Revoking it ends the participant's call.
ALTER TABLE participants ADD COLUMN session_id uuid;

-- +goose Down
ALTER TABLE participants DROP COLUMN session_id;
DROP TABLE schedule_changes;
