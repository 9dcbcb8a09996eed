import { createStore } from 'zustand/vanilla';

import { addPendingMessage, addSentMessages, updateUnsentMessage } from '../../domain/chat';
import { findRecord } from '../../domain/collections';
import { updateChat } from './updateChat';

function isRefusal({ status }) {
  return status >= 400 && status < 500;
}

/** Saves messages as pending, then sends them in order, one at a time. Calls `onSent` after each. */
export function createOutbox({ stores, services, roomCode, onSent }) {
  const { chatApi, clock, createId } = services;
  const isSendingStore = createStore(() => false);

  function findPendingMessage() {
    return stores
      .getStates()
      .chat.messages.find(
        (message) => message.status === 'pending' && message.roomCode === roomCode,
      );
  }

  async function postMessage(message) {
    try {
      const reply = await chatApi.postMessage(roomCode, message);
      // The message is absent if the user has left the room.
      await updateChat(
        stores,
        clock,
        ({ chat }) => findRecord(chat.messages, message.id) && addSentMessages(chat, [reply]),
      );
      onSent();
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await changeStatus(message.id, { status: 'failed', refusalStatus: error.status });
    }
  }

  function changeStatus(messageId, changes) {
    return updateChat(
      stores,
      clock,
      ({ chat }) =>
        findRecord(chat.messages, messageId) && updateUnsentMessage(chat, messageId, changes),
    );
  }

  async function sendPendingMessages() {
    if (isSendingStore.getState()) {
      return;
    }
    isSendingStore.setState(true);
    try {
      for (let message = findPendingMessage(); message; message = findPendingMessage()) {
        await postMessage(message);
      }
    } catch {
      // The message remains pending, as do the later ones, which must not overtake it.
    }
    isSendingStore.setState(false);
  }

  return {
    isSendingStore,
    /** Resolves once the message is saved, without waiting for the server. */
    async sendMessage(body) {
      await updateChat(stores, clock, ({ chat, settings }) =>
        addPendingMessage(chat, {
          id: createId(),
          roomCode,
          deviceId: settings.deviceId,
          author: settings.displayName,
          body,
          sentAt: clock.getTimestamp(),
        }),
      );
      sendPendingMessages();
    },
    async retryMessage(messageId) {
      await changeStatus(messageId, { status: 'pending' });
      sendPendingMessages();
    },
  };
}
