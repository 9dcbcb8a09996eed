import { MESSAGE_PAGE_SIZE, serverMessageSchema } from '../../src/domain/chat';
import { compareStrings, findRecord } from '../../src/domain/collections';
import { ROOM_CODE_PATTERN } from '../../src/domain/roomCodes';

const newMessageSchema = serverMessageSchema
  .omit({ roomCode: true, receivedAt: true })
  .refine(({ body }) => body.trim() !== '' && !body.includes('\0'));

export function createErrorResponse(status, code) {
  return { status, data: { error: { code, message: `The fake chat server returned ${status}` } } };
}

/** An in-memory implementation of the two chat endpoints. Each returns `{ status, data }`. */
export function createFakeRooms(getNow, initialMessages) {
  const messages = [...initialMessages];
  const listRoomMessages = (roomCode) =>
    messages.filter((message) => message.roomCode === roomCode);

  function postMessage(roomCode, input) {
    const { success, data: message } = newMessageSchema.safeParse(input);
    if (!success || !ROOM_CODE_PATTERN.test(roomCode)) {
      return createErrorResponse(400, 'invalid_request');
    }
    const roomMessages = listRoomMessages(roomCode);
    const existingMessage = findRecord(roomMessages, message.id);
    if (existingMessage) {
      const isRetry =
        existingMessage.body === message.body && existingMessage.deviceId === message.deviceId;
      return isRetry
        ? { status: 200, data: existingMessage }
        : createErrorResponse(409, 'id_conflict');
    }
    const lastReceivedMs = new Date(roomMessages.at(-1)?.receivedAt ?? 0).getTime();
    const receivedAt = new Date(Math.max(getNow(), lastReceivedMs + 1));
    const sentAt = new Date(Math.min(new Date(message.sentAt), receivedAt));
    const storedMessage = {
      ...message,
      roomCode,
      sentAt: sentAt.toISOString(),
      receivedAt: receivedAt.toISOString(),
    };
    messages.push(storedMessage);
    return { status: 201, data: storedMessage };
  }

  function listMessages(roomCode, since) {
    if (!ROOM_CODE_PATTERN.test(roomCode)) {
      return createErrorResponse(400, 'invalid_request');
    }
    const page = listRoomMessages(roomCode)
      .filter(({ receivedAt }) => new Date(receivedAt) > new Date(since ?? 0))
      .slice(0, MESSAGE_PAGE_SIZE)
      .sort((first, second) => compareStrings(first.sentAt, second.sentAt));
    return { status: 200, data: page };
  }

  return { postMessage, listMessages };
}
