import { z } from 'zod';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createPersistedStore } from './persistedStore';

const OPTIONS = {
  key: 'counter',
  version: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
};

it('restores the last state', () => {
  const storage = createMemoryStorage();
  createPersistedStore({ ...OPTIONS, storage }).setState({ count: 3 });

  expect(createPersistedStore({ ...OPTIONS, storage }).getState()).toEqual({ count: 3 });
});

it('migrates the state of an earlier version', () => {
  const storage = createMemoryStorage({ counter: JSON.stringify({ version: 0, state: 3 }) });

  const store = createPersistedStore({ ...OPTIONS, storage, migrate: (count) => ({ count }) });

  expect(store.getState()).toEqual({ count: 3 });
});

it('keeps a copy of a state that does not match its schema', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const storage = createMemoryStorage({ counter: JSON.stringify({ version: 1, state: 'three' }) });

  createPersistedStore({ ...OPTIONS, storage });

  expect(storage.getItem('counter.invalid')).toBe('"three"');
});
