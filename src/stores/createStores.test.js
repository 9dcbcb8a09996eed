import { z } from 'zod';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { createStores } from './createStores';
import { MAX_STORE_BYTES } from './persistence';

async function loadStores({ values, migrations = [] } = {}) {
  const storage = createMemoryStorage(values);
  const stores = createStores(
    storage,
    ['first', 'second'].map((name) => ({
      name,
      schema: z.array(z.string()),
      initialState: [],
      migrations,
    })),
  );
  await stores.load();
  return { storage, stores };
}

function appendItem(stores, storeName, item) {
  return stores.update(storeName, (items) => [...items, item]);
}

describe('load', () => {
  test('applies the migrations after the stored version in order', async () => {
    const { stores } = await loadStores({
      values: { 'watchroom.first': '{"version":2,"state":["v2"]}' },
      migrations: ['v2', 'v3', 'v4'].map((item) => (items) => [...items, item]),
    });

    expect(stores.getStates().first).toEqual(['v2', 'v3', 'v4']);
  });
});

describe('update', () => {
  test('writes the version and the state to the key of the store', async () => {
    const { storage, stores } = await loadStores();

    await appendItem(stores, 'first', 'a');

    expect(storage.getValues()).toEqual({ 'watchroom.first': '{"version":1,"state":["a"]}' });
  });

  test('runs concurrent updates one at a time', async () => {
    const { stores } = await loadStores();

    await Promise.all([appendItem(stores, 'first', 'a'), appendItem(stores, 'first', 'b')]);

    expect(stores.getStates().first).toEqual(['a', 'b']);
  });

  test('leaves memory unchanged when the write fails', async () => {
    const { storage, stores } = await loadStores();
    storage.failWrites();

    await expect(appendItem(stores, 'first', 'a')).rejects.toMatchObject({ code: 'writeFailed' });

    expect(stores.getStates().first).toEqual([]);
  });

  test('does not write an invalid state', async () => {
    const { storage, stores } = await loadStores();

    await expect(appendItem(stores, 'first', 7)).rejects.toThrow(z.ZodError);

    expect(storage.getValues()).toEqual({});
  });

  test('measures the size limit in UTF-8 bytes', async () => {
    const { stores } = await loadStores();
    const twoByteText = 'ł'.repeat(MAX_STORE_BYTES / 2);

    await expect(appendItem(stores, 'first', twoByteText)).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test('rejects an update of a store that failed to load', async () => {
    const { stores } = await loadStores({ values: { 'watchroom.first': '{' } });

    await expect(appendItem(stores, 'first', 'a')).rejects.toThrow('its load status is "corrupt"');
  });

  test('reports a failed rollback and keeps memory equal to storage', async () => {
    const { storage, stores } = await loadStores();
    storage.setItem = jest
      .fn()
      .mockImplementationOnce(storage.setItem)
      .mockRejectedValue(new Error('Simulated write failure'));

    const update = stores.updateMany(() => ({ first: ['b'], second: ['b'] }));

    await expect(update).rejects.toMatchObject({ code: 'rollbackFailed' });
    expect(stores.getStates()).toEqual({ first: ['b'], second: [] });
  });

  test('rolls back the first store when writing the second fails', async () => {
    const { storage, stores } = await loadStores();
    await appendItem(stores, 'first', 'a');
    const expectedValues = storage.getValues();
    storage.failWrites(/second/);

    await expect(stores.updateMany(() => ({ first: ['b'], second: ['b'] }))).rejects.toThrow();

    expect(storage.getValues()).toEqual(expectedValues);
  });
});

describe('undo', () => {
  test('restores every store of the change', async () => {
    const { stores } = await loadStores();
    const change = await stores.updateMany(() => ({ first: ['a'], second: ['b'] }));

    await change.undo();

    expect(stores.getStates()).toEqual({ first: [], second: [] });
  });

  test('rejects after a later update of the same store', async () => {
    const { stores } = await loadStores();
    const change = await appendItem(stores, 'first', 'a');
    await appendItem(stores, 'first', 'b');

    await expect(change.undo()).rejects.toThrow('store "first" has a later update');
  });

  test('keeps a later update of another store', async () => {
    const { stores } = await loadStores();
    const change = await appendItem(stores, 'first', 'a');
    await appendItem(stores, 'second', 'b');

    await change.undo();

    expect(stores.getStates()).toEqual({ first: [], second: ['b'] });
  });

  test('notifies the expiry listener at the next update', async () => {
    const { stores } = await loadStores();
    const listener = jest.fn();
    (await appendItem(stores, 'first', 'a')).subscribeToExpiry(listener);

    await appendItem(stores, 'first', 'b');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('resetAll', () => {
  test('removes the result of an update that was queued before it', async () => {
    const { storage, stores } = await loadStores();

    await Promise.all([appendItem(stores, 'first', 'a'), stores.resetAll()]);

    expect(storage.getValues()).toEqual({});
  });

  test('discards an update that was queued while it ran', async () => {
    const { storage, stores } = await loadStores();

    await Promise.allSettled([stores.resetAll(), appendItem(stores, 'first', 'a')]);

    expect(storage.getValues()).toEqual({});
  });
});
