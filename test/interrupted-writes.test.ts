import {FakeDevice} from '@dev/fakes/fake-device';
import {authenticateWithTestPasscode} from '@dev/seed-wallet';
import {
  SECOND_TEST_MNEMONIC,
  SECOND_TEST_PASSCODE,
  TEST_MNEMONIC,
  TEST_PASSCODE,
} from '@dev/test-credentials';

import {
  BIOMETRIC_PROMPT,
  type SecurityStores,
  createDraft,
  loadSecurityStores,
  loadSeededStores,
} from './support/security-stores';

interface Operation {
  name: string;
  initialMnemonics: string[];
  finalMnemonics: string[];
  finalPasscode: string;
  run(stores: SecurityStores): Promise<unknown>;
}

async function deleteFirstWallet({session, wallets}: SecurityStores) {
  await wallets.deleteWallet(
    wallets.wallets[0]!.id,
    await authenticateWithTestPasscode(session),
  );
}

const OPERATIONS: Operation[] = [
  ...[false, true].flatMap((isRestored): Operation[] => [
    {
      name: `${isRestored ? 'restoring' : 'creating'} the first wallet`,
      initialMnemonics: [],
      finalMnemonics: [TEST_MNEMONIC],
      finalPasscode: TEST_PASSCODE,
      run: ({session}) =>
        session.createFirstWallet(
          createDraft(TEST_MNEMONIC, isRestored),
          TEST_PASSCODE,
          BIOMETRIC_PROMPT,
        ),
    },
    {
      name: `${isRestored ? 'restoring' : 'creating'} a further wallet`,
      initialMnemonics: [TEST_MNEMONIC],
      finalMnemonics: [TEST_MNEMONIC, SECOND_TEST_MNEMONIC],
      finalPasscode: TEST_PASSCODE,
      run: async ({session, wallets}) =>
        wallets.addWallet(
          createDraft(SECOND_TEST_MNEMONIC, isRestored),
          await authenticateWithTestPasscode(session),
        ),
    },
  ]),
  {
    name: 'changing the passcode',
    initialMnemonics: [TEST_MNEMONIC, SECOND_TEST_MNEMONIC],
    finalMnemonics: [TEST_MNEMONIC, SECOND_TEST_MNEMONIC],
    finalPasscode: SECOND_TEST_PASSCODE,
    run: async ({session}) =>
      session.changePasscode(
        await authenticateWithTestPasscode(session),
        SECOND_TEST_PASSCODE,
      ),
  },
  {
    name: 'deleting one of two wallets',
    initialMnemonics: [TEST_MNEMONIC, SECOND_TEST_MNEMONIC],
    finalMnemonics: [SECOND_TEST_MNEMONIC],
    finalPasscode: TEST_PASSCODE,
    run: deleteFirstWallet,
  },
  {
    name: 'deleting the last wallet',
    initialMnemonics: [TEST_MNEMONIC],
    finalMnemonics: [],
    finalPasscode: TEST_PASSCODE,
    run: deleteFirstWallet,
  },
];

function copyDevice(source: FakeDevice): FakeDevice {
  const device = new FakeDevice();
  source.keystore.items.forEach((value, key) =>
    device.keystore.items.set(key, value),
  );
  source.storage.items.forEach((value, key) =>
    device.storage.items.set(key, value),
  );
  return device;
}

/** Returns the device as a crash before each write would leave it, and then after the last write. */
async function captureCrashStates({
  initialMnemonics,
  run,
}: Operation): Promise<FakeDevice[]> {
  const stores = await loadSeededStores(initialMnemonics);
  const {device} = stores;
  const states: FakeDevice[] = [];
  const captureState = () => states.push(copyDevice(device));
  device.keystore.beforeWrite = captureState;
  device.storage.beforeWrite = captureState;
  await run(stores);
  captureState();
  return states;
}

/** Restarts on `device`, and decrypts every wallet with each passcode that is accepted. */
async function readStateAfterRestart(device: FakeDevice) {
  const {recovery, session, wallets} = await loadSecurityStores(device);
  const secrets: {passcode: string; mnemonic: string}[] = [];
  for (const {id} of wallets.wallets) {
    for (const passcode of [TEST_PASSCODE, SECOND_TEST_PASSCODE]) {
      const result = await session.authenticateWithPasscode(passcode);
      if (result.ok) {
        secrets.push({
          passcode,
          mnemonic: await wallets.revealMnemonic(id, result.value),
        });
      }
    }
  }
  const needsRecovery =
    recovery.wereWalletsRebuilt || recovery.lostWalletNames.length > 0;
  return {walletCount: wallets.wallets.length, secrets, needsRecovery};
}

function createExpectedState(mnemonics: string[], passcode: string) {
  const secrets = mnemonics.map(mnemonic => ({passcode, mnemonic}));
  return {walletCount: mnemonics.length, secrets, needsRecovery: false};
}

test.each(OPERATIONS)(
  'a crash at any write of $name leaves the old state or the new one',
  async operation => {
    const oldState = createExpectedState(
      operation.initialMnemonics,
      TEST_PASSCODE,
    );
    const newState = createExpectedState(
      operation.finalMnemonics,
      operation.finalPasscode,
    );

    const states = await Promise.all(
      (await captureCrashStates(operation)).map(readStateAfterRestart),
    );

    expect(states[0]).toEqual(oldState);
    expect(states.at(-1)).toEqual(newState);
    states.forEach(state => expect([oldState, newState]).toContainEqual(state));
  },
);

test.each(OPERATIONS)(
  '$name reports its true outcome when the disk fills at any write',
  async operation => {
    const writeCount = (await captureCrashStates(operation)).length - 1;

    for (let allowedCount = 0; allowedCount < writeCount; allowedCount += 1) {
      const stores = await loadSeededStores(operation.initialMnemonics);
      const {device} = stores;
      let remainingCount = allowedCount;
      device.keystore.beforeWrite = device.storage.beforeWrite = () => {
        if (remainingCount-- <= 0) {
          throw new Error('disk full');
        }
      };

      const [outcome] = await Promise.allSettled([operation.run(stores)]);

      expect(await readStateAfterRestart(copyDevice(device))).toEqual(
        outcome.status === 'fulfilled'
          ? createExpectedState(
              operation.finalMnemonics,
              operation.finalPasscode,
            )
          : createExpectedState(operation.initialMnemonics, TEST_PASSCODE),
      );
    }
  },
);
