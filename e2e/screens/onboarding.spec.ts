import type {Page} from '@playwright/test';

import {
  GUESSABLE_PASSCODE,
  INVALID_CHECKSUM_MNEMONIC,
  SECOND_TEST_MNEMONIC,
  TEST_PASSCODE,
} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {openPreview, pressButton, pressKeys} from '../support/open-preview';

async function answerQuiz(page: Page, words: string[], isCorrect: boolean) {
  for (const group of await page.getByRole('radiogroup').all()) {
    const label = (await group.getAttribute('aria-label')) ?? '';
    const answer = new RegExp(`^${words[Number(label.split(' ')[1]) - 1]}$`);
    const filter = isCorrect ? {hasText: answer} : {hasNotText: answer};
    await group.getByRole('radio').filter(filter).first().click();
  }
  await pressButton(page, 'Continue');
}

test('create a wallet', async ({page}) => {
  await openPreview(page);
  await page.getByRole('heading', {name: 'Trellis'}).waitFor();
  await captureScreen(page, 'onboarding-welcome');
  await pressButton(page, 'Create a wallet');
  await captureScreen(page, 'onboarding-backup');
  await pressButton(page, 'Show recovery phrase');
  await captureScreen(page, 'onboarding-phrase');
  const rows = await page.getByRole('listitem').allTextContents();
  const words = rows.map(row => row.replace(/^\d+/, ''));
  await pressButton(page, 'I wrote them down');
  await captureScreen(page, 'onboarding-confirm');
  await answerQuiz(page, words, false);
  await captureScreen(page, 'onboarding-confirm-error');
  await answerQuiz(page, words, true);
  await captureScreen(page, 'onboarding-passcode');
  await pressKeys(page, GUESSABLE_PASSCODE);
  await captureScreen(page, 'onboarding-passcode-guessable');
  await pressKeys(page, TEST_PASSCODE);
  await captureScreen(page, 'onboarding-passcode-mismatch');
  await pressKeys(page, TEST_PASSCODE + TEST_PASSCODE);
  await captureScreen(page, 'onboarding-biometrics');
});

test('restore a wallet', async ({page}) => {
  await openPreview(page);
  await pressButton(page, 'Restore a wallet');
  await captureScreen(page, 'restore-empty');
  const field = page.getByRole('textbox', {name: 'Recovery phrase'});
  await field.fill(SECOND_TEST_MNEMONIC.slice(0, 26));
  await captureScreen(page, 'restore-suggestions');
  await field.fill(`${SECOND_TEST_MNEMONIC.replace('wave', 'wavy')} `);
  await captureScreen(page, 'restore-unknown-word');
  await field.fill(`${INVALID_CHECKSUM_MNEMONIC} `);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'restore-checksum');
  await field.fill(SECOND_TEST_MNEMONIC);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'restore-name');
});
