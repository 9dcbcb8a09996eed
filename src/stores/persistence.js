// Converts between a store's state and its stored value, the JSON of `{ version, state }`.
import { z } from 'zod';

// Android cannot read back an AsyncStorage value above 2 MB.
export const MAX_STORE_BYTES = 1_800_000;

export const snapshotSchema = z.object({ version: z.int().positive(), state: z.unknown() });

/** `code` is one of readFailed, corrupt, newerVersion, tooLarge, writeFailed and rollbackFailed. */
export class StoreError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'StoreError';
    this.code = code;
  }
}

export function getStorageKey(storeName) {
  return `watchroom.${storeName}`;
}

function getCurrentVersion(definition) {
  return definition.migrations.length + 1;
}

export function createSnapshot(definition, state) {
  return { version: getCurrentVersion(definition), state: definition.schema.parse(state) };
}

/** Migrates a `{ version, state }` snapshot to the current version and returns the valid state. */
export function parseSnapshot(definition, snapshot) {
  const { version, state } = snapshotSchema.parse(snapshot);
  const currentVersion = getCurrentVersion(definition);
  if (version > currentVersion) {
    throw new StoreError(
      'newerVersion',
      `Store "${definition.name}" has version ${version}; the latest supported version is ${currentVersion}`,
    );
  }
  const migratedState = definition.migrations
    .slice(version - 1)
    .reduce((previousState, migrateState) => migrateState(previousState), state);
  return definition.schema.parse(migratedState);
}

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

export function exceedsSizeLimit(definition, state) {
  return (
    countBytes(JSON.stringify({ version: getCurrentVersion(definition), state })) > MAX_STORE_BYTES
  );
}

/** Validates `state` and returns its stored value. Throws if that exceeds MAX_STORE_BYTES. */
export function serializeState(definition, state) {
  const value = JSON.stringify(createSnapshot(definition, state));
  const byteCount = countBytes(value);
  if (byteCount > MAX_STORE_BYTES) {
    throw new StoreError(
      'tooLarge',
      `Store "${definition.name}" would take ${byteCount} bytes; the limit is ${MAX_STORE_BYTES}`,
    );
  }
  return value;
}

/** Returns the stored state, or the initial state if the key is absent. Throws a StoreError. */
export async function readState(storage, definition) {
  const value = await storage.getItem(getStorageKey(definition.name)).catch((cause) => {
    throw new StoreError('readFailed', `Reading store "${definition.name}" failed`, { cause });
  });
  if (value === null) {
    return definition.initialState;
  }
  try {
    return parseSnapshot(definition, JSON.parse(value));
  } catch (cause) {
    if (cause instanceof StoreError) {
      throw cause;
    }
    throw new StoreError('corrupt', `Store "${definition.name}" holds invalid data`, { cause });
  }
}

/** Writes the result of `serializeState`. A `value` of null removes the key. */
export async function writeValue(storage, storeName, value) {
  const key = getStorageKey(storeName);
  try {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
  } catch (cause) {
    throw new StoreError('writeFailed', `Writing store "${storeName}" failed`, { cause });
  }
}
