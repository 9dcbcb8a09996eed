import { createFakeChatServer } from '../../dev/chat/createFakeChatServer';
import { createSettings } from './factories';
import { fillField, openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export const ROOM_CODE = 'TEST2448';

/** Opens the chat tab. Resolves to the fake server's members and the app's `services`. */
export async function renderChat({ server = createFakeChatServer(), ...states } = {}) {
  const services = await renderApp({ services: { chatApi: server.chatApi }, ...states });
  await openTab('Shift chat');
  return { ...server, services };
}

export function renderRoom(options) {
  return renderChat({ settings: createSettings({ chatRoomCode: ROOM_CODE }), ...options });
}

export async function sendMessage(text) {
  await fillField('Message your shift', text);
  await pressButton('Send');
}
