import { createStore } from 'zustand/vanilla';

import { applyPollReply, isSent, MESSAGE_PAGE_SIZE, pruneMessages } from '../../domain/chat';
import { StoreError } from '../persistence';
import { updateChat } from './updateChat';

const POLL_INTERVAL_MS = 3000;
const MAX_BACKOFF_MS = 30_000;

/** Polls `roomCode` between `start` and `stop`, with at most one request in flight. */
export function createPoller({ stores, services, roomCode }) {
  const { chatApi, clock } = services;
  /** One of connecting, online, offline and saveFailed. */
  const statusStore = createStore(() => 'connecting');
  let isStarted = false;
  let isInFlight = false;
  let failureCount = 0;
  let timeoutId;
  // A device clock that was ahead can have expired messages that the server still holds.
  let ignoresCursor = !stores.getStates().chat.messages.some(isSent);

  function removeExpiredMessages() {
    return updateChat(
      stores,
      clock,
      ({ chat }) =>
        pruneMessages(chat, clock.getNow()).messages.length < chat.messages.length && chat,
    );
  }

  /** Fetches and saves one page. Resolves to true if the page was full. */
  async function fetchPage() {
    const { cursor } = stores.getStates().chat;
    const messages = await chatApi.listMessages(roomCode, ignoresCursor ? null : cursor);
    await updateChat(stores, clock, ({ chat, settings }) => {
      // Leaving the room changes its code; leaving and joining it again resets the cursor.
      const isCurrent = settings?.chatRoomCode === roomCode && chat.cursor === cursor;
      return isCurrent && messages.length > 0 && applyPollReply(chat, messages);
    });
    ignoresCursor = false;
    return messages.length === MESSAGE_PAGE_SIZE;
  }

  /** Resolves to the delay before the next poll. */
  async function pollOnce() {
    try {
      await removeExpiredMessages();
      const isFullPage = await fetchPage();
      failureCount = 0;
      statusStore.setState('online');
      return isFullPage ? 0 : POLL_INTERVAL_MS;
    } catch (error) {
      failureCount += 1;
      statusStore.setState(error instanceof StoreError ? 'saveFailed' : 'offline');
      return Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    }
  }

  async function pollNow() {
    if (!isStarted || isInFlight) {
      return;
    }
    clearTimeout(timeoutId);
    isInFlight = true;
    const delayMs = await pollOnce();
    isInFlight = false;
    timeoutId = setTimeout(pollNow, delayMs);
  }

  return {
    statusStore,
    pollNow,
    start() {
      isStarted = true;
      pollNow();
    },
    stop() {
      isStarted = false;
      clearTimeout(timeoutId);
    },
  };
}
