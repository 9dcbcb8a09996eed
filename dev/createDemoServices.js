import { createClock } from '../src/services/clock';
import { createFakeChatServer } from './chat/createFakeChatServer';
import { createMemoryStorage, serializeStates } from './memoryStorage';
import { createSampleMessages } from './sampleData/chat';
import { createDemoStates } from './sampleData/createDemoStates';

/** Returns a running clock that starts at 09:00 local time on `date`. */
function createClockAt(date) {
  const offsetMs = new Date(`${date}T09:00`) - Date.now();
  return createClock(() => new Date(Date.now() + offsetMs));
}

/** Returns in-memory stand-ins that hold sample data. docs/development.md lists the options. */
export function createDemoServices({ demo, today, theme = 'dark', shift = 'II', corrupt, api }) {
  const clock = today ? createClockAt(today) : createClock();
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
  return { clock, storage, chatApi: api ? chatServer.chatApi : null };
}
