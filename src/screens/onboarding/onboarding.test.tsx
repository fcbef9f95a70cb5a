import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {
  SECOND_TEST_MNEMONIC,
  SECOND_TEST_PASSCODE,
  TEST_MNEMONIC,
  TEST_PASSCODE,
} from '@dev/test-credentials';
import {
  answerQuiz,
  declineScanOffer,
  enterNewPasscode,
  readDisplayedWords,
  submitPhrase,
  typePhrase,
  writeDownPhrase,
} from '@test/support/onboarding-steps';
import {
  advanceTime,
  pressButton,
  pressKeys,
  renderApp,
  renderUnlockedApp,
} from '@test/support/render-app';
import {failWrite} from '@test/support/security-stores';
import {
  createSeededEnvironment,
  getRootNavigation,
  triggerAutoLock,
} from '@test/support/session-steps';

async function openRestore(environment = createFakeEnvironment()) {
  await renderApp(environment);
  await pressButton('Restore a wallet');
  return environment;
}

async function openSetPasscode(environment = createFakeEnvironment()) {
  await openRestore(environment);
  await submitPhrase(TEST_MNEMONIC);
  await pressButton('Continue');
  return environment;
}

async function openAddWallet(method: 'create' | 'restore') {
  const environment = await renderUnlockedApp(await createSeededEnvironment());
  act(() => getRootNavigation().navigate('AddWallet', {method}));
  await advanceTime();
  return environment;
}

async function openRevealedPhrase() {
  const environment = await createSeededEnvironment();
  await renderUnlockedApp(environment);
  act(() =>
    getRootNavigation().navigate('RevealPhrase', {
      walletId: environment.wallet.id,
    }),
  );
  await pressButton('Show recovery phrase');
  await pressKeys(TEST_PASSCODE);
  return environment;
}

describe('Create', () => {
  test('a wrong word does not pass the quiz', async () => {
    await renderApp();
    await pressButton('Create a wallet');

    await answerQuiz(await writeDownPhrase(), 'wrong');

    expect(screen.getByText(/At least one word is wrong/)).toBeOnTheScreen();
  });

  test('a faulty primitive stops the flow before a phrase exists', async () => {
    const {services} = await renderApp();
    services.crypto.getRandomBytes = byteCount => new Uint8Array(byteCount);
    await pressButton('Create a wallet');

    await pressButton('Show recovery phrase');

    expect(
      screen.getByText(/failed a check of its encryption/),
    ).toBeOnTheScreen();
  });

  test('returning to Welcome discards the phrase', async () => {
    await renderApp();
    await pressButton('Create a wallet');
    await pressButton('Show recovery phrase');
    const firstWords = readDisplayedWords();

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Create a wallet');

    expect(await writeDownPhrase()).not.toEqual(firstWords);
  });
});

describe('Restore', () => {
  test('a suggestion completes the word', async () => {
    await openRestore();
    typePhrase('zoo zer');

    await pressButton('zero');

    expect(screen.getByDisplayValue('zoo zero')).toBeOnTheScreen();
  });

  test('an unknown word is named by its number', async () => {
    await openRestore();

    typePhrase(SECOND_TEST_MNEMONIC.replace('wave', 'wavy'));

    expect(screen.getByText(/^Word 5 isn.t/)).toBeOnTheScreen();
  });

  test('an oversized paste is refused and keeps the typed text', async () => {
    const {device} = await openRestore();
    typePhrase('zoo');
    device.clipboardText = 'a'.repeat(1_000_000);

    await pressButton('Paste');

    expect(screen.getByText(/too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('zoo')).toBeOnTheScreen();
  });

  test('control: clipboard: Paste clears the clipboard', async () => {
    const {device} = await openRestore();
    device.clipboardText = TEST_MNEMONIC;

    await pressButton('Paste');

    expect(screen.getByDisplayValue(TEST_MNEMONIC)).toBeOnTheScreen();
    expect(device.clipboardText).toBe('');
  });

  test('control: clipboard: it is not read without a tap', async () => {
    const environment = createFakeEnvironment();
    const readText = jest.spyOn(environment.services.clipboard, 'readText');

    await openRestore(environment);

    expect(readText).not.toHaveBeenCalled();
  });

  test('control: no keyboard learning', async () => {
    await openRestore();

    expect(screen.getByLabelText('Recovery phrase').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      importantForAutofill: 'no',
      keyboardType: Platform.select({
        android: 'visible-password',
        ios: 'ascii-capable',
      }),
      spellCheck: false,
    });
  });
});

describe('first passcode', () => {
  test('two different entries start the step again', async () => {
    await openSetPasscode();

    await pressKeys(TEST_PASSCODE);
    await pressKeys(SECOND_TEST_PASSCODE);

    expect(screen.getByText(/passcodes didn.t match/)).toBeOnTheScreen();
  });

  test('a phone without biometrics goes straight to Home', async () => {
    const environment = createFakeEnvironment();
    environment.device.biometrics.biometryType = null;
    await openSetPasscode(environment);

    await enterNewPasscode();
    await declineScanOffer();

    expect(await screen.findByText('Main wallet')).toBeOnTheScreen();
  });

  test('a failed save is shown and can be repeated', async () => {
    const {device} = await openSetPasscode();
    await enterNewPasscode();
    device.storage.beforeWrite = failWrite;

    await pressButton('Not now');
    expect(screen.getByText(/couldn.t be saved/)).toBeOnTheScreen();
    device.storage.beforeWrite = () => {};
    await pressButton('Not now');
    await declineScanOffer();

    expect(await screen.findByText('Main wallet')).toBeOnTheScreen();
  });
});

describe('AddWallet', () => {
  test('a further wallet needs the existing passcode', async () => {
    await openAddWallet('restore');
    await submitPhrase(SECOND_TEST_MNEMONIC);
    fireEvent.changeText(screen.getByLabelText('Wallet name'), 'Family');

    await pressButton('Restore wallet');
    await pressKeys(TEST_PASSCODE);

    expect(await screen.findByText('Family added')).toBeOnTheScreen();
  });

  test('a phrase that is already present opens its wallet', async () => {
    await openAddWallet('restore');
    await submitPhrase(TEST_MNEMONIC);

    await pressButton('Restore wallet');
    await pressKeys(TEST_PASSCODE);

    expect(
      await screen.findByText('You already have this wallet: Main wallet'),
    ).toBeOnTheScreen();
  });

  test('locking discards the phrase and starts the flow again', async () => {
    const {device} = await openAddWallet('create');
    const firstWords = await writeDownPhrase();

    await triggerAutoLock(device);
    await pressKeys(TEST_PASSCODE);

    expect(await writeDownPhrase()).not.toEqual(firstWords);
  });
});

describe('RevealPhrase', () => {
  test('control: clipboard: it shows the phrase without Copy', async () => {
    await openRevealedPhrase();

    expect(readDisplayedWords().join(' ')).toBe(TEST_MNEMONIC);
    expect(screen.queryByRole('button', {name: /copy/i})).toBeNull();
  });

  test('locking clears the phrase', async () => {
    const {device} = await openRevealedPhrase();

    await triggerAutoLock(device);
    await pressKeys(TEST_PASSCODE);

    expect(
      screen.queryByText('abandon', {includeHiddenElements: true}),
    ).toBeNull();
  });
});

describe('control: no screen capture', () => {
  test('on the phrase and on the quiz', async () => {
    const {device} = await renderApp();
    await pressButton('Create a wallet');

    await writeDownPhrase();

    expect(device.captureBlockCount).toBe(2);
  });

  test('on Restore, until it closes', async () => {
    const {device} = await openRestore();
    expect(device.captureBlockCount).toBe(1);

    await pressButton('Back');

    expect(device.captureBlockCount).toBe(0);
  });

  test('on Reveal', async () => {
    const {device} = await openRevealedPhrase();

    expect(device.captureBlockCount).toBe(1);
  });

  test('a capture that the system allowed gives a warning', async () => {
    const {device} = await openRestore();

    act(() => device.screenshotCount.setValue(1));

    expect(screen.getByText('This screen was captured')).toBeOnTheScreen();
  });
});
