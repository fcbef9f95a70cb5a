import type {Biometrics} from '@app/services/device/biometrics';
import {createFakeAesCipher} from '@dev/fakes/fake-aes-cipher';
import {FakeBiometrics} from '@dev/fakes/fake-biometrics';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import {mockBiometricSensor} from '@test/support/native/mock-biometric-sensor';
import {mockKeychain} from '@test/support/native/mock-keychain';

import {createAndroidBiometrics} from './android-biometrics';
import {createIosBiometrics} from './ios-biometrics';
import {createNativeLifecycle} from './native-lifecycle';

const PROMPT = {title: 'Unlock', cancelLabel: 'Cancel'};
const SECRET = 'c0ffee'.repeat(10);

interface Subject {
  biometrics: Biometrics;
  cancelPrompts(): void;
  changeEnrolment(): void;
  removeEnrolment(): void;
}

function createFakeSubject(): Subject {
  const biometrics = new FakeBiometrics();
  return {
    biometrics,
    cancelPrompts: () => (biometrics.isPromptCancelled = true),
    changeEnrolment: () => biometrics.changeEnrolment(),
    removeEnrolment: () => (biometrics.biometryType = null),
  };
}

function createIosSubject(): Subject {
  return {
    biometrics: createIosBiometrics(),
    cancelPrompts: () => (mockKeychain.readErrorCode = 'E_AUTH_CANCELED'),
    changeEnrolment: () => mockKeychain.internetPasswords.clear(),
    removeEnrolment: () => (mockKeychain.biometryType = null),
  };
}

function createAndroidSubject(keystore = new FakeItemStore()): Subject {
  return {
    biometrics: createAndroidBiometrics(
      {
        aesCipher: createFakeAesCipher(),
        crypto: createFakeCryptoProvider(),
        keystore,
      },
      createNativeLifecycle(),
    ),
    cancelPrompts: () => (mockBiometricSensor.promptOutcome = 'cancelled'),
    changeEnrolment: () => (mockBiometricSensor.isKeyInvalidated = true),
    removeEnrolment: () => (mockBiometricSensor.isEnrolled = false),
  };
}

beforeEach(() => {
  mockKeychain.reset();
  mockBiometricSensor.reset();
});

describe.each<[string, () => Subject]>([
  ['FakeBiometrics', createFakeSubject],
  ['iOS biometrics', createIosSubject],
  ['Android biometrics', createAndroidSubject],
])('%s', (_name, createSubject) => {
  test('releases the stored secret', async () => {
    const {biometrics} = createSubject();
    await biometrics.storeSecret(SECRET, PROMPT);

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'released',
      secret: SECRET,
    });
  });

  test.each([
    ['cancelPrompts', 'cancelled'],
    ['changeEnrolment', 'invalidated'],
    ['removeEnrolment', 'unavailable'],
  ] as const)('after %s, a release is %s', async (event, status) => {
    const subject = createSubject();
    await subject.biometrics.storeSecret(SECRET, PROMPT);
    subject[event]();

    expect(await subject.biometrics.releaseSecret(PROMPT)).toEqual({status});
  });

  test.each([
    ['cancelPrompts', 'cancelled'],
    ['removeEnrolment', 'unavailable'],
  ] as const)('after %s, storing is %s', async (event, status) => {
    const subject = createSubject();
    subject[event]();

    expect(await subject.biometrics.storeSecret(SECRET, PROMPT)).toBe(status);
  });

  test('holds no secret after a cancelled prompt', async () => {
    const {biometrics, cancelPrompts} = createSubject();
    cancelPrompts();
    await biometrics.storeSecret(SECRET, PROMPT);

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'invalidated',
    });
  });

  test('holds no secret after a removal', async () => {
    const {biometrics} = createSubject();
    await biometrics.storeSecret(SECRET, PROMPT);
    await biometrics.removeSecret();

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'invalidated',
    });
  });
});

describe('iOS only', () => {
  test('binds the secret to the current enrolment and this device', async () => {
    await createIosBiometrics().storeSecret(SECRET, PROMPT);

    expect(
      [...mockKeychain.internetPasswords.values()][0]?.options,
    ).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  test.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
  ])('names %s', async (nativeType, expectedType) => {
    mockKeychain.biometryType = nativeType;

    expect(await createIosBiometrics().getBiometryType()).toBe(expectedType);
  });

  test('reports a failed match as unavailable', async () => {
    const biometrics = createIosBiometrics();
    await biometrics.storeSecret(SECRET, PROMPT);
    mockKeychain.readErrorCode = 'E_AUTH_ERROR';

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });
});

describe('Android only', () => {
  test('stores no readable copy of the secret', async () => {
    const keystore = new FakeItemStore();
    await createAndroidSubject(keystore).biometrics.storeSecret(SECRET, PROMPT);

    expect([...keystore.items.values()]).toEqual([
      expect.not.stringContaining(SECRET),
    ]);
  });

  test('releases nothing when another key signs the challenge', async () => {
    const {biometrics} = createAndroidSubject();
    await biometrics.storeSecret(SECRET, PROMPT);
    await mockBiometricSensor.createKeys();

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'invalidated',
    });
  });

  test('reports a sensor lockout as unavailable', async () => {
    const {biometrics} = createAndroidSubject();
    await biometrics.storeSecret(SECRET, PROMPT);
    mockBiometricSensor.promptOutcome = 'lockedOut';

    expect(await biometrics.releaseSecret(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });
});
