import { z } from 'zod';

import { createContentError, createFileHeader, ImportError, parseFile } from '../domain/importFile';
import { STORE_DEFINITIONS } from './definitions';
import { createSnapshot, parseSnapshot, snapshotSchema } from './persistence';

const FORMAT = 'watchroom-backup';
const BACKUP_DEFINITIONS = STORE_DEFINITIONS.filter(
  ({ isExcludedFromBackup }) => !isExcludedFromBackup,
);

function mapDefinitions(getValue) {
  return Object.fromEntries(
    BACKUP_DEFINITIONS.map((definition) => [definition.name, getValue(definition)]),
  );
}

const fileSchema = z.object({ stores: z.object(mapDefinitions(() => snapshotSchema)) });

/** Returns the content of a backup file. It omits the chat room code and the device id. */
export function createBackup(states, exportedAt) {
  const stores = mapDefinitions((definition) =>
    createSnapshot(definition, states[definition.name]),
  );
  const { chatRoomCode, deviceId, ...state } = stores.settings.state;
  return {
    ...createFileHeader(FORMAT, exportedAt),
    stores: { ...stores, settings: { ...stores.settings, state } },
  };
}

function parseStore(definition, snapshot) {
  try {
    return parseSnapshot(definition, snapshot);
  } catch (error) {
    throw error.code === 'newerVersion'
      ? new ImportError('newerVersion', error.message)
      : createContentError(error, ['stores', definition.name, 'state']);
  }
}

/**
 * Validates and migrates a backup file and returns its states by store name, or throws an
 * ImportError. The settings receive this device's `chatRoomCode` and `deviceId`.
 */
export function parseBackup(text, { chatRoomCode, deviceId }) {
  const { stores } = parseFile(text, FORMAT, fileSchema);
  const state = { ...stores.settings.state, chatRoomCode, deviceId };
  const snapshots = { ...stores, settings: { ...stores.settings, state } };
  const { settings, ...otherStates } = mapDefinitions((definition) =>
    parseStore(definition, snapshots[definition.name]),
  );
  // The settings are written last, so that an interrupted restore on a new device can be repeated.
  return { ...otherStates, settings };
}
