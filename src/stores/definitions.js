import { z } from 'zod';

import { chatSchema, EMPTY_CHAT } from '../domain/chat';
import { equipmentSchema } from '../domain/equipment';
import { fleetSchema } from '../domain/fleet';
import { qualificationsSchema } from '../domain/qualifications';
import { questionsSchema } from '../domain/questions';
import { testResultsSchema } from '../domain/quiz';
import { scheduleSchema } from '../domain/schedule';
import { settingsSchema } from '../domain/settings';

/** Every load and save validates a whole store, which a compiled schema does several times faster. */
function compileSchema(definition) {
  return { ...definition, schema: z.compile(definition.schema) };
}

/**
 * One definition per storage key. `migrations` is append-only: the function at index n converts
 * the state of version n + 1 to version n + 2, so the current version is `migrations.length + 1`.
 */
export const STORE_DEFINITIONS = [
  // The settings state is null until the first run is complete.
  { name: 'settings', schema: settingsSchema.nullable(), initialState: null, migrations: [] },
  {
    name: 'schedule',
    schema: scheduleSchema,
    initialState: { entries: [], notes: [] },
    migrations: [],
  },
  {
    name: 'vehicles',
    schema: fleetSchema,
    initialState: { vehicles: [], logs: [] },
    migrations: [],
  },
  { name: 'equipment', schema: equipmentSchema, initialState: [], migrations: [] },
  { name: 'qualifications', schema: qualificationsSchema, initialState: [], migrations: [] },
  { name: 'questions', schema: questionsSchema, initialState: [], migrations: [] },
  { name: 'testResults', schema: testResultsSchema, initialState: [], migrations: [] },
  {
    name: 'chat',
    schema: chatSchema,
    initialState: EMPTY_CHAT,
    migrations: [],
    isExcludedFromBackup: true,
  },
].map(compileSchema);
