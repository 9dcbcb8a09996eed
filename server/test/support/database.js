import { prepareDatabase } from '../../dev/prepareDatabase.js';
import { runWithClient } from '../../src/database.js';
import { exitWithError } from '../../src/server.js';

export const testDatabaseUrl = await prepareDatabase('_test').catch(exitWithError);

export function runSql(text, values) {
  return runWithClient(testDatabaseUrl, (client) => client.query(text, values));
}

export function dropTables() {
  return runSql('DROP TABLE IF EXISTS messages, rooms, migrations');
}

/** Moves everything that the room has received back by the SQL `interval`. */
export async function backdateRoom(roomCode, interval) {
  await runSql(
    'UPDATE rooms SET last_received_at = last_received_at - $2::interval WHERE code = $1',
    [roomCode, interval],
  );
  await runSql(
    'UPDATE messages SET received_at = received_at - $2::interval WHERE room_code = $1',
    [roomCode, interval],
  );
}
