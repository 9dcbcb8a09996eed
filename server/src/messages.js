import { ApiError } from './errors.js';
import { PAGE_SIZE, RETENTION_DAYS } from './limits.js';

const EXPIRY_TIME = `now() - interval '${RETENTION_DAYS} days'`;

const MESSAGE_COLUMNS = `
  id, room_code AS "roomCode", device_id AS "deviceId", author, body,
  sent_at AS "sentAt", received_at AS "receivedAt"`;

// The upsert holds the room's row lock until the statement commits. Messages of a room therefore
// become visible in the order of their strictly increasing received_at, and no cursor skips one.
const INSERT_MESSAGE = `
  WITH room AS (
    INSERT INTO rooms (code, last_received_at) VALUES ($1, clock_timestamp())
    ON CONFLICT (code) DO UPDATE
    SET last_received_at = GREATEST(clock_timestamp(), rooms.last_received_at + interval '1 ms')
    RETURNING last_received_at
  )
  INSERT INTO messages (room_code, id, device_id, author, body, sent_at, received_at)
  SELECT $1, $2, $3, $4, $5, LEAST($6, last_received_at), last_received_at FROM room
  ON CONFLICT (room_code, id) DO UPDATE
  SET (device_id, author, body, sent_at, received_at) =
    (EXCLUDED.device_id, EXCLUDED.author, EXCLUDED.body, EXCLUDED.sent_at, EXCLUDED.received_at)
  WHERE messages.received_at <= ${EXPIRY_TIME}
  RETURNING ${MESSAGE_COLUMNS}`;

const SELECT_MESSAGE = `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE room_code = $1 AND id = $2`;

const SELECT_PAGE = `
  SELECT * FROM (
    SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE room_code = $1 AND received_at > GREATEST($2, ${EXPIRY_TIME})
    ORDER BY received_at LIMIT ${PAGE_SIZE}
  ) AS page
  ORDER BY "sentAt", "receivedAt"`;

/** Stores `message` unless the room has its id. Resolves to `{ storedMessage, isNew }`. */
export async function saveMessage(database, roomCode, message) {
  const { id, deviceId, author, body, sentAt } = message;
  const insertion = await database.runQuery({
    name: 'insert-message',
    text: INSERT_MESSAGE,
    values: [roomCode, id, deviceId, author, body, new Date(sentAt)],
  });
  if (insertion.rowCount === 1) {
    return { storedMessage: insertion.rows[0], isNew: true };
  }

  const { rows } = await database.runQuery({
    name: 'select-message',
    text: SELECT_MESSAGE,
    values: [roomCode, id],
  });
  const [storedMessage] = rows;
  if (storedMessage?.body !== body || storedMessage.deviceId !== deviceId) {
    throw new ApiError('id_conflict');
  }
  return { storedMessage, isNew: false };
}

/** Lists the earliest page of messages received after the optional `since`, ordered by `sentAt`. */
export async function listMessages(database, roomCode, since) {
  const { rows } = await database.runQuery({
    name: 'select-page',
    text: SELECT_PAGE,
    values: [roomCode, since ? new Date(since) : null],
  });
  return rows;
}

/** Deletes expired messages, and the rooms whose latest message has expired. */
export async function deleteExpiredMessages(database) {
  await database.runQuery(`DELETE FROM messages WHERE received_at <= ${EXPIRY_TIME}`);
  await database.runQuery(`DELETE FROM rooms WHERE last_received_at <= ${EXPIRY_TIME}`);
}
