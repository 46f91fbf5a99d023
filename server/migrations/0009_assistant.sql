-- Up Migration

-- One row per user, for the latest UTC day with a question. No question text is stored.
CREATE TABLE assistant_usage (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  utc_date date NOT NULL,
  question_count integer NOT NULL,
  -- Identifies a retry of the latest request, whose reply may have been lost.
  request_hash bytea
);
