-- +goose Up
CREATE TABLE owners (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id   uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_owner_id_idx ON sessions (owner_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

-- The active code and the limits of an address share one row, so that one conditional
-- statement checks and updates them atomically.
CREATE TABLE challenges (
    -- HMAC of the address: the limits outlive a deleted account without retaining its address.
    address_digest  text PRIMARY KEY,
    code_hash       text,
    code_expires_at timestamptz,
    attempt_count   integer NOT NULL DEFAULT 0,
    -- Both arrays are ordered newest first and truncated to the length of their limit.
    send_times      timestamptz[] NOT NULL DEFAULT '{}',
    failure_times   timestamptz[] NOT NULL DEFAULT '{}',
    -- From this time on, no limit counts an element of either array.
    expires_at      timestamptz NOT NULL,
    CHECK ((code_hash IS NULL) = (code_expires_at IS NULL))
);
CREATE INDEX challenges_code_expires_at_idx ON challenges (code_expires_at) WHERE code_expires_at IS NOT NULL;
CREATE INDEX challenges_expires_at_idx ON challenges (expires_at);

-- +goose Down
DROP TABLE challenges, sessions, owners;
