import * as v from 'valibot';

import { createFakeStorage } from '@/testing/fakeAdapters';

import { connectStorage, createPersistedStore } from './persistedStore';

const useCounterStore = createPersistedStore({
  key: 'counter',
  schema: v.object({ count: v.number() }),
  initialState: { count: 0 },
});

function connectStorageWith(storedValue: string) {
  const storage = createFakeStorage();
  storage.setItem('counter', storedValue);
  connectStorage(storage);
  return storage;
}

test('reads a version 1 value', () => {
  connectStorageWith('{"version":1,"state":{"count":3}}');
  expect(useCounterStore.getState()).toEqual({ count: 3 });
});

test('writes every update with the format version', () => {
  const storage = connectStorageWith('{"version":1,"state":{"count":3}}');
  useCounterStore.setState(({ count }) => ({ count: count + 1 }));
  expect(storage.getItem('counter')).toBe('{"version":1,"state":{"count":4}}');
});

test.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['an invalid state', '{"version":1,"state":{"count":"3"}}'],
  ['a later format version', '{"version":2,"state":{"count":3}}'],
])('backs up %s before it is overwritten', (_name, storedValue) => {
  const storage = connectStorageWith(storedValue);
  useCounterStore.setState({ count: 1 });
  expect(storage.getItem('counter.backup.1')).toBe(storedValue);
});

test('starts from the initial state when the value is unreadable', () => {
  connectStorageWith('unreadable');
  expect(useCounterStore.getState()).toEqual({ count: 0 });
});

test('keeps an earlier backup when another value is unreadable', () => {
  const storage = connectStorageWith('first');
  storage.setItem('counter', 'second');
  connectStorage(storage);
  expect([1, 2].map((index) => storage.getItem(`counter.backup.${index}`))).toEqual([
    'first',
    'second',
  ]);
});

test('leaves the state unchanged when the write fails', () => {
  const storage = connectStorageWith('{"version":1,"state":{"count":3}}');
  storage.setItem = () => {
    throw new Error('Disk is full.');
  };
  expect(() => useCounterStore.setState({ count: 4 })).toThrow('Disk is full.');
  expect(useCounterStore.getState()).toEqual({ count: 3 });
});
