import axios from 'axios';
import { z } from 'zod';

import { serverMessageSchema } from '../domain/chat';

/** @typedef {import('./chatApiTypes').components['schemas']['Message']} Message */
/** @typedef {import('./chatApiTypes').components['schemas']['NewMessage']} NewMessage */

const REQUEST_TIMEOUT_MS = 10_000;

const pageSchema = z.array(serverMessageSchema);

/**
 * Both methods reject with an error whose `status` is the HTTP error status, if there is one. A
 * successful response of another shape, such as a Wi-Fi login page, rejects without a `status`.
 */
export function createChatApi(axiosOptions) {
  async function sendRequest(roomCode, request) {
    const url = `/rooms/${roomCode}/messages`;
    const { data } = await axios({ url, timeout: REQUEST_TIMEOUT_MS, ...axiosOptions, ...request });
    return data;
  }

  return {
    /**
     * @param {string} roomCode
     * @param {NewMessage} message
     * @returns {Promise<Message>}
     */
    async postMessage(roomCode, { id, deviceId, author, body, sentAt }) {
      const data = await sendRequest(roomCode, {
        method: 'post',
        data: { id, deviceId, author, body, sentAt },
      });
      return serverMessageSchema.extend({ id: z.literal(id) }).parse(data);
    },

    /**
     * @param {string} roomCode
     * @param {string | null} since
     * @returns {Promise<Message[]>}
     */
    async listMessages(roomCode, since) {
      const data = await sendRequest(roomCode, { method: 'get', params: { since } });
      return pageSchema.parse(data);
    },
  };
}
