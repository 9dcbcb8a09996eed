import { randomBytes, randomUUID } from 'node:crypto';

export function createRoomCode() {
  return randomBytes(4).toString('hex').toUpperCase();
}

export function createMessage(overrides) {
  return {
    id: randomUUID(),
    deviceId: '9d1c7e52-3b6a-4f08-8c41-2a7e5d90b613',
    author: 'Nowak',
    body: 'Tanker is refuelled',
    sentAt: '2025-03-02T06:41:00.000Z',
    ...overrides,
  };
}

export async function sendRequest(url, options) {
  const response = await fetch(url, options);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function createRoomClient(server, code = createRoomCode()) {
  const url = `${server.url}/rooms/${code}/messages`;
  const postText = (body) =>
    sendRequest(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
  return {
    code,
    url,
    postText,
    postMessage: (overrides) => postText(JSON.stringify(createMessage(overrides))),
    listMessages: (since) => sendRequest(since ? `${url}?${new URLSearchParams({ since })}` : url),
  };
}
