-- Up Migration

-- boss_id is not a foreign key in either table: the rows outlive a deleted boss, so that the server
-- can end them with a reason that the app shows.
CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  boss_id text NOT NULL,
  capacity smallint NOT NULL CHECK (capacity BETWEEN 2 AND 10),
  admits_automatically boolean NOT NULL,
  created_at timestamptz NOT NULL,
  started_at timestamptz,
  closes_at timestamptz NOT NULL,
  closed_at timestamptz
);

CREATE INDEX rooms_active ON rooms (boss_id, sequence_number) WHERE closed_at IS NULL;

-- A ticket is a player's position in a queue and then their membership of a room. A host has one too.
CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  boss_id text NOT NULL,
  is_host boolean NOT NULL,
  priority boolean NOT NULL,
  -- Assigned under the boss's lock, so it is the join order even if the servers' clocks differ.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- Subtracting 2^50 sorts priority tickets first and keeps the key a safe JavaScript integer.
  sort_key bigint NOT NULL GENERATED ALWAYS AS (sequence_number - priority::int * (1::bigint << 50)) STORED,
  state text NOT NULL
    CHECK (state IN ('waiting', 'paused', 'offered', 'pending', 'preparing', 'ready', 'ended')),
  -- Why the ticket ended, or why it last returned to the queue.
  reason text,
  trainer_name text,
  trainer_code text,
  joined_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  room_id uuid REFERENCES rooms,
  is_admitted boolean NOT NULL DEFAULT false,
  matched_at timestamptz,
  -- The deadline to receive the match (offered) or to get ready (preparing).
  due_at timestamptz,
  ended_at timestamptz,
  CONSTRAINT code_only_while_active CHECK ((state = 'ended') = (trainer_code IS NULL)),
  CONSTRAINT room_only_while_matched
    CHECK ((state IN ('waiting', 'paused', 'ended')) = (room_id IS NULL))
);

CREATE UNIQUE INDEX tickets_one_active_per_user ON tickets (user_id) WHERE state <> 'ended';
CREATE INDEX tickets_user ON tickets (user_id, sequence_number);
CREATE INDEX tickets_queue ON tickets (boss_id, sort_key) WHERE state IN ('waiting', 'paused');
CREATE INDEX tickets_expiry ON tickets (boss_id, expires_at) WHERE state IN ('waiting', 'paused');
CREATE INDEX tickets_due ON tickets (boss_id, due_at) WHERE due_at IS NOT NULL;
CREATE INDEX tickets_room ON tickets (room_id) WHERE room_id IS NOT NULL;
CREATE INDEX tickets_matches ON tickets (boss_id, matched_at) WHERE matched_at IS NOT NULL;

-- A player whom the host removed is not matched with that room again.
CREATE TABLE room_removals (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  room_id uuid REFERENCES rooms ON DELETE CASCADE,
  PRIMARY KEY (user_id, room_id)
);

CREATE INDEX room_removals_room ON room_removals (room_id);
