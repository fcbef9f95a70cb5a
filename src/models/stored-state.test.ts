import * as v from 'valibot';

import {FakeItemStore} from '@dev/fakes/fake-item-store';

import {StoredState} from './stored-state';

function createCounter(storage = new FakeItemStore()) {
  const counter = new StoredState(storage, {
    key: 'user/counter',
    schema: v.number(),
    defaultValue: 0,
  });
  return {storage, counter};
}

test('loads the stored value after a restart', async () => {
  const {storage, counter} = createCounter();
  await counter.update(() => 7);

  const restarted = createCounter(storage).counter;
  await restarted.load();

  expect(restarted.value).toBe(7);
});

test('applies concurrent updates in order', async () => {
  const {counter} = createCounter();

  await Promise.all([
    counter.update(count => count + 2),
    counter.update(count => count * 5),
  ]);

  expect(counter.value).toBe(10);
});

test('keeps the previous value when the write fails', async () => {
  const {storage, counter} = createCounter();
  storage.beforeWrite = () => {
    throw new Error('disk full');
  };

  await expect(counter.update(() => 7)).rejects.toThrow('disk full');
  expect(counter.value).toBe(0);
});

test('keeps the text of a corrupt record', async () => {
  const {storage, counter} = createCounter();
  await storage.setItem('user/counter', '{"schemaVe');

  await counter.load();

  expect(await storage.getItem('damaged/user/counter')).toBe('{"schemaVe');
});

test('refuses a record from a later release', async () => {
  const {storage, counter} = createCounter();
  await storage.setItem('user/counter', '{"schemaVersion":2,"data":1}');

  await expect(counter.load()).rejects.toThrow('schemaVersion 2');
});
