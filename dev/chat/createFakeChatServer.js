import { AxiosError } from 'axios';

import { createChatApi } from '../../src/services/chatApi';
import { createErrorResponse, createFakeRooms } from './createFakeRooms';

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Returns the production `chatApi` client on an axios adapter that serves in-memory `rooms`.
 * Assign to `switches` to simulate a faulty network or server.
 */
export function createFakeChatServer({ getNow = () => new Date(), messages = [] } = {}) {
  const rooms = createFakeRooms(getNow, messages);
  const requestCounts = { get: 0, post: 0 };
  const switches = {
    replyDelayMs: 0,
    dropsRequests: false,
    dropsReplies: false,
    refusalStatus: null,
    returnsLoginPage: false,
  };

  function handleRequest({ method, url, params, data }) {
    if (switches.returnsLoginPage) {
      return { status: 200, data: '<!DOCTYPE html><title>Wi-Fi login</title>' };
    }
    if (switches.refusalStatus) {
      return createErrorResponse(switches.refusalStatus, 'invalid_request');
    }
    const [, roomCode] = url.match(/^\/rooms\/(.*)\/messages$/);
    return method === 'post'
      ? rooms.postMessage(roomCode, JSON.parse(data))
      : rooms.listMessages(roomCode, params.since);
  }

  async function sendRequest(config) {
    requestCounts[config.method] += 1;
    const { replyDelayMs, dropsRequests, dropsReplies } = switches;
    const response = dropsRequests ? null : { ...handleRequest(config), config };
    await waitForDelay(Math.min(replyDelayMs, config.timeout));
    if (replyDelayMs >= config.timeout) {
      throw new AxiosError(
        `Timeout of ${config.timeout} ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    }
    if (dropsRequests || dropsReplies) {
      throw new AxiosError('Simulated network error', AxiosError.ERR_NETWORK, config);
    }
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(
        `Request failed with status ${response.status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
    return response;
  }

  return { chatApi: createChatApi({ adapter: sendRequest }), rooms, switches, requestCounts };
}
