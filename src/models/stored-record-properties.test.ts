import fc from 'fast-check';
import * as v from 'valibot';

import {trackedTransactionSchema} from '@app/core/transaction/tracked-transaction';
import {
  DamagedRecordError,
  readRecord,
} from '@app/services/security/keystore-record';
import {CacheStorage} from '@app/services/storage/cache-storage';
import {FakeItemStore} from '@dev/fakes/fake-item-store';

import {StoredState} from './stored-state';

const PROPERTY_OPTIONS = {seed: 8, numRuns: 300};

const schema = v.pipe(v.array(trackedTransactionSchema), v.nonEmpty());

/** Arbitrary text, JSON, a record of arbitrary data or of a malformed bigint, and a header of missing parts. */
const corruptTextArbitrary = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.json(),
  fc.json().map(data => `{"schemaVersion":1,"data":${data}}`),
  fc.json().map(digits => `{"schemaVersion":1,"data":{"$bigint":${digits}}}`),
  fc.string().map(partKeys => `parts\n${partKeys}`),
);

function assertForCorruptItems(
  key: string,
  checkStore: (store: FakeItemStore) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(corruptTextArbitrary, text => {
      const store = new FakeItemStore();
      store.items.set(key, text);
      return checkStore(store);
    }),
    PROPERTY_OPTIONS,
  );
}

test('any corrupt user record is moved to its damaged key', () =>
  assertForCorruptItems('user/test', async storage => {
    const options = {key: 'user/test', schema, defaultValue: []};

    await new StoredState(storage, options).load();

    expect(await storage.listKeys()).toEqual(['damaged/user/test']);
  }));

test('any corrupt cache entry is a miss', () =>
  assertForCorruptItems('cache/test/entry', async storage => {
    const cache = new CacheStorage(storage, 'test', 1);

    expect(await cache.readEntry('entry', schema)).toBeNull();
  }));

test('any corrupt keystore item rejects as damaged', () =>
  assertForCorruptItems('wallet/test', async keystore => {
    await expect(readRecord(keystore, 'wallet/test', schema)).rejects.toThrow(
      DamagedRecordError,
    );
  }));
