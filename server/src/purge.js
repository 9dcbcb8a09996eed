import { getSafeErrorFields } from './errors.js';
import { PURGE_INTERVAL_MS } from './limits.js';
import { deleteExpiredMessages } from './messages.js';

/** Deletes expired messages now and then periodically. Resolves to a function that stops the timer. */
export async function startPurging(database, logger) {
  function purgeMessages() {
    return deleteExpiredMessages(database).catch((error) =>
      logger.error({ error: getSafeErrorFields(error) }, 'Deleting expired messages failed'),
    );
  }

  await purgeMessages();
  const timer = setInterval(purgeMessages, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}
