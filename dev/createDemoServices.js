import { createFakeChatServer } from './chat/createFakeChatServer';
import { createMemoryStorage, serializeStates } from './memoryStorage';
import { createSampleMessages } from './sampleData/chat';
import { createDemoStates } from './sampleData/createDemoStates';

/** Returns in-memory stand-ins that hold sample data. docs/development.md lists the options. */
export function createDemoServices(clock, { demo, theme = 'dark', shift = 'II', corrupt, api }) {
  const states = createDemoStates({
    dataSetName: demo,
    today: clock.getToday(),
    theme,
    ownShift: shift,
  });
  const storage = createMemoryStorage(serializeStates(states));
  if (corrupt) {
    storage.truncateStore(corrupt);
  }
  const chatServer = createFakeChatServer({
    getNow: clock.getNow,
    messages: createSampleMessages(clock.getNow()),
  });
  // End-to-end tests and the debugger console set the stand-ins' failure switches through this.
  globalThis.watchroomDemo = { storage, chatSwitches: chatServer.switches };
  return { storage, chatApi: api ? chatServer.chatApi : null };
}
