import * as v from 'valibot';

import {FakeItemStore} from '@dev/fakes/fake-item-store';

import {CacheStorage} from './cache-storage';

function createCache(storage = new FakeItemStore()) {
  return {storage, cache: new CacheStorage(storage, 'test', 2)};
}

test('reads a bigint above 2^53 exactly after a restart', async () => {
  const {storage, cache} = createCache();
  await cache.writeEntry('balance', 9007199254740993n);

  const balance = await createCache(storage).cache.readEntry(
    'balance',
    v.bigint(),
  );

  expect(String(balance)).toBe('9007199254740993');
});

test('evicts the least recently written entry', async () => {
  const {storage, cache} = createCache();
  for (const key of ['a', 'b', 'a', 'c']) {
    await cache.writeEntry(key, key);
  }

  expect(await storage.listKeys()).toEqual(['cache/test/a', 'cache/test/c']);
});

test('treats a corrupt entry as a miss', async () => {
  const {storage, cache} = createCache();
  await storage.setItem('cache/test/a', '{"schemaVersion":1,"da');

  expect(await cache.readEntry('a', v.string())).toBeNull();
});

test('drops a value that could reach 2 MB', async () => {
  const {cache} = createCache();

  expect(await cache.writeEntry('a', '€'.repeat(700_000))).toBe(false);
});
