// The chat state is `{ cursor, messages }`. `messages` holds the sent messages in the order of
// `receivedAt`, followed by the unsent ones in the order in which they were written.
import { z } from 'zod';

import { compareStrings, mergeRecords, removeRecord } from './collections';
import { idSchema, timestampSchema } from './schemas';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 200;
export const EMPTY_CHAT = { cursor: null, messages: [] };

const MAX_SENT_MESSAGE_COUNT = 400;
const RETENTION_MS = 30 * 24 * 3_600_000;

export const serverMessageSchema = z.object({
  id: idSchema,
  roomCode: z.string(),
  deviceId: z.string(),
  author: z.string(),
  body: z.string().min(1).max(MAX_MESSAGE_LENGTH),
  sentAt: timestampSchema,
  receivedAt: timestampSchema,
});

export const chatSchema = z.object({
  cursor: timestampSchema.nullable(),
  messages: z.array(
    serverMessageSchema.partial({ receivedAt: true }).extend({
      status: z.enum(['pending', 'sent', 'failed']),
      // The HTTP status with which the server refused a failed message.
      refusalStatus: z.int().optional(),
    }),
  ),
});

export function isSent({ status }) {
  return status === 'sent';
}

/** Sorts the sent messages and keeps the newest `maxSentCount` of the last 30 days. */
export function pruneMessages(chat, now, maxSentCount = MAX_SENT_MESSAGE_COUNT) {
  const expiryTimestamp = new Date(now - RETENTION_MS).toISOString();
  const sentMessages = chat.messages
    .filter((message) => isSent(message) && message.receivedAt > expiryTimestamp)
    .sort((first, second) => compareStrings(first.receivedAt, second.receivedAt))
    .slice(-maxSentCount);
  return {
    ...chat,
    messages: [...sentMessages, ...chat.messages.filter((message) => !isSent(message))],
  };
}

/** Adds `serverMessages` as sent, replacing unsent messages with the same ids. */
export function addSentMessages(chat, serverMessages) {
  const { records } = mergeRecords(
    chat.messages,
    serverMessages.map((message) => ({ ...message, status: 'sent' })),
  );
  return { ...chat, messages: records };
}

/** Only a poll advances the cursor: a POST reply can be later than messages not yet fetched. */
export function applyPollReply(chat, serverMessages) {
  const cursor = serverMessages
    .map(({ receivedAt }) => receivedAt)
    .sort()
    .at(-1);
  return { ...addSentMessages(chat, serverMessages), cursor };
}

export function addPendingMessage(chat, message) {
  return { ...chat, messages: [...chat.messages, { ...message, status: 'pending' }] };
}

/** Has no effect if the message has been sent or removed in the meantime. */
export function updateUnsentMessage(chat, messageId, changes) {
  return {
    ...chat,
    messages: chat.messages.map((message) =>
      message.id === messageId && !isSent(message) ? { ...message, ...changes } : message,
    ),
  };
}

export function removeMessage(chat, messageId) {
  return { ...chat, messages: removeRecord(chat.messages, messageId) };
}
