-- +goose Up
-- The ID is also the ID of the consultation's room.
CREATE TABLE consultations (
    id              uuid PRIMARY KEY,
    host_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    guest_email     text NOT NULL,
    guest_name      text,
    locale          text NOT NULL CHECK (locale IN ('uk', 'ru', 'en')),
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL CHECK (ends_at > starts_at),
    expires_at      timestamptz NOT NULL,
    status          text NOT NULL CHECK (status IN ('scheduled', 'live', 'ended', 'cancelled')),
    link_version    integer NOT NULL,
    link_token_hash bytea NOT NULL UNIQUE,
    opened_at       timestamptz
);
CREATE INDEX consultations_host ON consultations (host_id, starts_at);
CREATE INDEX consultations_live ON consultations (expires_at) WHERE status = 'live';

-- +goose Down
DROP TABLE consultations;
