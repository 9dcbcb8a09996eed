import { createStore } from 'zustand/vanilla';

import { mapValues } from '../domain/collections';
import { STORE_DEFINITIONS } from './definitions';
import {
  exceedsSizeLimit,
  getStorageKey,
  readState,
  serializeState,
  StoreError,
  writeValue,
} from './persistence';
import { createTaskQueue } from './taskQueue';

/**
 * Creates one zustand store per definition, persisted in `storage`. All operations share one
 * queue, and memory changes only after the write has succeeded.
 */
export function createStores(storage, storeDefinitions = STORE_DEFINITIONS) {
  const definitions = Object.fromEntries(storeDefinitions.map((item) => [item.name, item]));
  const byName = mapValues(definitions, ({ initialState }) => createStore(() => initialState));
  const updateCounts = mapValues(definitions, () => 0);
  /** Maps each store name to "loading", "loaded" or the code of its StoreError. */
  const loadStatus = createStore(() => mapValues(definitions, () => 'loading'));
  const enqueueTask = createTaskQueue();
  let resetAllCount = 0;

  function getStates() {
    return mapValues(byName, (store) => store.getState());
  }

  function setLoadedState(name, state) {
    updateCounts[name] += 1;
    byName[name].setState(state, true);
    loadStatus.setState({ [name]: 'loaded' });
  }

  async function loadStore(definition) {
    try {
      setLoadedState(definition.name, await readState(storage, definition));
    } catch (error) {
      loadStatus.setState({ [definition.name]: error.code });
    }
  }

  function serializeLoadedState(state, name) {
    const status = loadStatus.getState()[name];
    if (status !== 'loaded') {
      throw new Error(`Store "${name}" cannot be updated while its load status is "${status}"`);
    }
    return serializeState(definitions[name], state);
  }

  /** A store that cannot be rolled back takes its written state, so memory matches storage. */
  async function rollBackStores(names, writtenStates) {
    const failedNames = [];
    for (const name of names) {
      try {
        await writeValue(storage, name, serializeLoadedState(byName[name].getState(), name));
      } catch {
        setLoadedState(name, writtenStates[name]);
        failedNames.push(name);
      }
    }
    if (failedNames.length > 0) {
      throw new StoreError(
        'rollbackFailed',
        `Rolling back stores ${failedNames.join(', ')} failed`,
      );
    }
  }

  /** Validates all of `nextStates`, then writes them in key order, rolling back on failure. */
  async function commitStates(nextStates) {
    const values = mapValues(nextStates, serializeLoadedState);
    const writtenNames = [];
    try {
      for (const [name, value] of Object.entries(values)) {
        await writeValue(storage, name, value);
        writtenNames.push(name);
      }
    } catch (error) {
      await rollBackStores(writtenNames.reverse(), nextStates);
      throw error;
    }
    writtenNames.forEach((name) => setLoadedState(name, nextStates[name]));
  }

  function createChange(names, previousStates) {
    const expectedCounts = { ...updateCounts };
    return {
      /** Restores the previous states. Rejects if one of the stores has been updated since. */
      undo: () =>
        updateMany(() => {
          const updatedName = names.find((name) => updateCounts[name] !== expectedCounts[name]);
          if (updatedName) {
            throw new Error(`Cannot undo: store "${updatedName}" has a later update`);
          }
          return Object.fromEntries(names.map((name) => [name, previousStates[name]]).reverse());
        }),
      /** Calls `listener` when `undo` becomes unavailable. Returns an unsubscribe function. */
      subscribeToExpiry(listener) {
        const subscriptions = names.map((name) => byName[name].subscribe(listener));
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  }

  /**
   * Updates several stores and resolves to an undoable change. `getNextStates` receives every
   * state by store name and returns the changed ones, in the order in which to write them.
   */
  function updateMany(getNextStates) {
    const expectedResetAllCount = resetAllCount;
    return enqueueTask(async () => {
      if (resetAllCount !== expectedResetAllCount) {
        throw new Error('The update was discarded because resetAll ran while it was queued');
      }
      const previousStates = getStates();
      const nextStates = getNextStates(previousStates);
      await commitStates(nextStates);
      return createChange(Object.keys(nextStates), previousStates);
    });
  }

  /** Removes the key of a store, whatever its load status, and restores its initial state. */
  async function resetStore(name) {
    await writeValue(storage, name, null);
    setLoadedState(name, definitions[name].initialState);
  }

  /** Resets the settings last, so that an interruption never starts a first run on old data. */
  async function resetAllStores() {
    for (const name of Object.keys(definitions).reverse()) {
      await resetStore(name);
    }
    resetAllCount += 1;
  }

  return {
    byName,
    loadStatus,
    getStates,
    updateMany,
    update: (name, getNextState) =>
      updateMany((states) => ({ [name]: getNextState(states[name]) })),
    load: () => enqueueTask(() => Promise.all(storeDefinitions.map(loadStore))),
    exceedsLimit: (name, state) => exceedsSizeLimit(definitions[name], state),
    readStoredValue: (name) => storage.getItem(getStorageKey(name)),
    reset: (name) => enqueueTask(() => resetStore(name)),
    resetAll: () => enqueueTask(resetAllStores),
  };
}
