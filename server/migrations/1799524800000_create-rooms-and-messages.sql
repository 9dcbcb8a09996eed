-- Up Migration

CREATE TABLE rooms (
  code text PRIMARY KEY,
  last_received_at timestamptz(3) NOT NULL
);

CREATE TABLE messages (
  room_code text NOT NULL REFERENCES rooms ON DELETE CASCADE,
  id text NOT NULL,
  device_id text NOT NULL,
  author text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (room_code, id),
  UNIQUE (room_code, received_at)
);

CREATE INDEX messages_received_at_index ON messages (received_at);

-- Down Migration

DROP TABLE messages;
DROP TABLE rooms;
