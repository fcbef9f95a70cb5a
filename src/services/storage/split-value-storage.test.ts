import {FakeItemStore} from '@dev/fakes/fake-item-store';

import {withSplitValues} from './split-value-storage';

const LARGE_VALUE = '語'.repeat(1_300_000);
const OTHER_LARGE_VALUE = 'b'.repeat(700_000);

async function createStorageWith(value: string) {
  const device = new FakeItemStore();
  const storage = withSplitValues(device);
  await storage.setItem('key', value);
  return {device, storage};
}

test('reads a large value back', async () => {
  const {storage} = await createStorageWith(LARGE_VALUE);

  expect((await storage.getItem('key')) === LARGE_VALUE).toBe(true);
});

test('writes no item of 2 MB', async () => {
  const {device} = await createStorageWith(LARGE_VALUE);

  const byteCounts = [...device.items.values()].map(value =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

test('splits no surrogate pair', async () => {
  const {device} = await createStorageWith(`a${'😀'.repeat(400_000)}`);

  const changedValues = [...device.items.values()].filter(
    value => Buffer.from(value).toString() !== value,
  );

  expect(changedValues.length).toBe(0);
});

test('a crash at any write leaves the old value or the new one', async () => {
  const {device, storage} = await createStorageWith(LARGE_VALUE);
  const crashStates: FakeItemStore[] = [];
  device.beforeWrite = () => {
    const state = new FakeItemStore();
    device.items.forEach((value, key) => state.items.set(key, value));
    crashStates.push(state);
  };
  await storage.setItem('key', OTHER_LARGE_VALUE);

  const values = await Promise.all(
    crashStates.map(state => withSplitValues(state).getItem('key')),
  );

  const versions = values.map(value =>
    [LARGE_VALUE, OTHER_LARGE_VALUE].indexOf(value!),
  );
  expect(new Set(versions)).toEqual(new Set([0, 1]));
});

test('a small value leaves no part of the previous one', async () => {
  const {device, storage} = await createStorageWith(LARGE_VALUE);

  await storage.setItem('key', '1');

  expect([...device.items.keys()]).toEqual(['key']);
});

test('removeItem removes every part', async () => {
  const {device, storage} = await createStorageWith(LARGE_VALUE);

  await storage.removeItem('key');

  expect(device.items.size).toBe(0);
});
