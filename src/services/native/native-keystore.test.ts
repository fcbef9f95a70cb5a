import {mockKeychain} from '@test/support/native/mock-keychain';

import {createNativeKeystore} from './native-keystore';

/** A replacement on iOS makes five changes to the keychain. */
const STEP_COUNTS = [0, 1, 2, 3, 4, 5];

/** Resolves whether the write reported success. */
async function writeUntilTermination(value: string, stepCount: number) {
  mockKeychain.remainingStepCount = stepCount;
  const [result] = await Promise.allSettled([
    createNativeKeystore().setItem('key', value),
  ]);
  mockKeychain.remainingStepCount = Infinity;
  return result.status === 'fulfilled';
}

beforeEach(() => mockKeychain.reset());

test('stores an item on this device only, with an explicit Android cipher', async () => {
  await createNativeKeystore().setItem('key', 'value');

  expect(mockKeychain.genericPasswords.get('key')?.options).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    cloudSync: false,
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test.each(['getItem', 'listKeys'] as const)(
  '%s rejects while the keychain is locked',
  async method => {
    mockKeychain.readErrorCode = 'E_AUTH_INTERACTION_NOT_ALLOWED';

    await expect(createNativeKeystore()[method]('key')).rejects.toThrow();
  },
);

describe('replacement', () => {
  beforeEach(() => createNativeKeystore().setItem('key', 'old'));

  test('leaves no copy of the previous value', async () => {
    await createNativeKeystore().setItem('key', 'new');

    expect([...mockKeychain.genericPasswords.keys()]).toEqual(['key']);
  });

  describe.each(STEP_COUNTS)('terminated after %i steps', stepCount => {
    test('keeps the previous value unless it reported success', async () => {
      const isWritten = await writeUntilTermination('new', stepCount);

      expect(await createNativeKeystore().getItem('key')).toBe(
        isWritten ? 'new' : 'old',
      );
    });

    test('still lists the key once', async () => {
      await writeUntilTermination('new', stepCount);

      expect(await createNativeKeystore().listKeys()).toEqual(['key']);
    });

    test('keeps a value through a second termination', async () => {
      await writeUntilTermination('new', stepCount);
      await writeUntilTermination('newer', 1);

      expect(await createNativeKeystore().getItem('key')).not.toBeNull();
    });

    test('leaves nothing after a removal', async () => {
      await writeUntilTermination('new', stepCount);
      await createNativeKeystore().removeItem('key');

      expect(mockKeychain.genericPasswords.size).toBe(0);
    });
  });
});
