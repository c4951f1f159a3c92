-- +goose Up
-- Mail that is waiting to be sent. A row is deleted once the SMTP server accepts it.
CREATE TABLE outgoing_mail (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    recipient     text NOT NULL,
    content       jsonb NOT NULL,
    is_bulk       boolean NOT NULL,
    not_after     timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    retry_at      timestamptz -- null before the first attempt
);
CREATE INDEX outgoing_mail_order ON outgoing_mail (is_bulk, not_after, id);
CREATE INDEX outgoing_mail_expiry ON outgoing_mail (not_after);
CREATE INDEX outgoing_mail_user ON outgoing_mail (user_id);

CREATE TABLE password_links (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_links_user ON password_links (user_id);
CREATE INDEX password_links_expiry ON password_links (expires_at);

-- The last day, in the school's time zone, on which each user was sent a reminder.
CREATE TABLE reminders (
    user_id     uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    school_date date NOT NULL
);

-- The locale in the last imported roster. An import changes users.locale only when this changes,
-- so that it does not undo the language that the user chose in the app.
ALTER TABLE users ADD COLUMN roster_locale text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE users DROP COLUMN roster_locale;
DROP TABLE reminders, password_links, outgoing_mail;
