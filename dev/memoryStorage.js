import { STORE_DEFINITIONS } from '../src/stores/definitions';
import { getStorageKey, serializeState } from '../src/stores/persistence';

/** Converts states by store name to stored values by storage key. */
export function serializeStates(states) {
  return Object.fromEntries(
    STORE_DEFINITIONS.filter(({ name }) => name in states).map((definition) => [
      getStorageKey(definition.name),
      serializeState(definition, states[definition.name]),
    ]),
  );
}

/**
 * An in-memory stand-in for AsyncStorage. `failReads` and `failWrites` take a RegExp that selects
 * the failing keys, and `recover` ends the failures.
 */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  let failurePatterns = {};

  function assertAvailable(operation, key) {
    if (failurePatterns[operation]?.test(key)) {
      throw new Error(`Simulated ${operation} failure for key "${key}"`);
    }
  }

  return {
    async getItem(key) {
      assertAvailable('read', key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAvailable('write', key);
      values.set(key, value);
    },
    async removeItem(key) {
      assertAvailable('write', key);
      values.delete(key);
    },
    getValues: () => Object.fromEntries(values),
    failReads(keyPattern = /./) {
      failurePatterns.read = keyPattern;
    },
    failWrites(keyPattern = /./) {
      failurePatterns.write = keyPattern;
    },
    recover() {
      failurePatterns = {};
    },
    /** Makes the stored value of `storeName` invalid JSON. */
    truncateStore(storeName) {
      const key = getStorageKey(storeName);
      values.set(key, values.get(key).slice(0, -1));
    },
  };
}
