import { EMPTY_CHAT, pruneMessages } from '../../domain/chat';

// This many messages fit the store even if JSON escapes each of their characters to six bytes.
const REDUCED_MESSAGE_COUNT = 200;

/** Prunes and saves the result of `getNextChat(states)`. A falsy result writes nothing. */
export function updateChat(stores, clock, getNextChat) {
  return stores.updateMany((states) => {
    const chat = getNextChat(states);
    if (!chat) {
      return {};
    }
    const prunedChat = pruneMessages(chat, clock.getNow());
    return {
      chat: stores.exceedsLimit('chat', prunedChat)
        ? pruneMessages(chat, clock.getNow(), REDUCED_MESSAGE_COUNT)
        : prunedChat,
    };
  });
}

/** Joins `chatRoomCode`, or leaves if it is null. The cache is cleared before the code changes. */
export function changeRoom(stores, chatRoomCode) {
  return stores.updateMany(({ settings }) => ({
    chat: EMPTY_CHAT,
    settings: { ...settings, chatRoomCode },
  }));
}
