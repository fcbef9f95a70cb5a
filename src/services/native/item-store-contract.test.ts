import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';

import type {Keystore} from '@app/services/device/keystore';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import {mockKeychain} from '@test/support/native/mock-keychain';

import {createNativeKeystore} from './native-keystore';
import {createNativeStorage} from './native-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe.each<[string, () => Keystore]>([
  ['FakeItemStore', () => new FakeItemStore()],
  ['native keystore', createNativeKeystore],
  ['native storage', createNativeStorage],
])('%s', (_name, createStore) => {
  let store: Keystore;

  beforeEach(() => {
    mockKeychain.reset();
    clearAllMockStorages();
    store = createStore();
  });

  test('reads a missing item as null', async () => {
    expect(await store.getItem('a')).toBeNull();
  });

  test.each(['', 'null', '{"name":"Épargne 💰"}'])(
    'stores the value %j',
    async value => {
      await store.setItem('a', value);

      expect(await store.getItem('a')).toBe(value);
    },
  );

  test('replaces an item', async () => {
    await store.setItem('a', 'old');
    await store.setItem('a', 'new');

    expect(await store.getItem('a')).toBe('new');
  });

  test('applies concurrent writes in call order', async () => {
    await Promise.all(['1', '2', '3'].map(value => store.setItem('a', value)));

    expect(await store.getItem('a')).toBe('3');
  });

  test('lists the keys that remain after a removal', async () => {
    await store.setItem('wallet/1', 'value');
    await store.setItem('wallet/2', 'value');
    await store.removeItem('wallet/1');

    expect(await store.listKeys()).toEqual(['wallet/2']);
  });

  test('accepts the removal of a missing item', async () => {
    await expect(store.removeItem('a')).resolves.toBeUndefined();
  });
});
