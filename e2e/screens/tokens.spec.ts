import type {Page} from '@playwright/test';

import verifiedTokens from '@assets/tokens/verified-tokens.json' with {type: 'json'};
import {USDT} from '@dev/node/default-tokens';
import {FAKE_USDT, UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openLockedPreview,
  openUnlockedPreview,
  pressButton,
  pressKeys,
} from '../support/open-preview';

async function openTokens(page: Page, ...scenarios: string[]) {
  await openUnlockedPreview(page, ...scenarios);
  await page.getByRole('button', {name: /hidden|Manage/}).click();
}

test('hidden and shown tokens', async ({page}) => {
  await openTokens(page, 'demo');
  await captureScreen(page, 'tokens-hidden');
  await page.getByRole('button', {name: /Imitates USDT/}).click();
  await captureScreen(page, 'tokens-spam-details');
  await pressButton(page, 'Show anyway');
  await page.getByRole('radio', {name: /Shown/}).click();
  await captureScreen(page, 'tokens-shown');
  await applyScenario(page, 'offline');
  await page.getByRole('radio', {name: /Hidden/}).click();
  await captureScreen(page, 'tokens-offline');
});

test('no hidden tokens', async ({page}) => {
  await openTokens(page, 'funded-wallet');
  await captureScreen(page, 'tokens-empty');
});

test('2,000 tokens', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet', 'many-tokens');
  await page.getByRole('button', {name: /hidden/}).waitFor();
  await captureScreen(page, 'home-unchecked-tokens');
  await applyScenario(page, 'slow');
  await page.getByRole('button', {name: /hidden/}).click();
  await captureScreen(page, 'tokens-checking');
  await page.getByLabel('Search tokens').fill('no such token');
  await captureScreen(page, 'tokens-no-match');
});

test('loading and failure', async ({page}) => {
  await openTokens(page, 'funded-wallet', 'stalled');
  await captureScreen(page, 'tokens-loading');
  await applyScenario(page, 'offline');
  await captureScreen(page, 'tokens-error');
});

test('adding a token', async ({page}) => {
  await openTokens(page, 'demo');
  await pressButton(page, 'Add a token');
  await captureScreen(page, 'tokens-add');
  const field = page.getByRole('textbox', {name: 'Contract address'});
  const inputs = {
    invalid: `${USDT.id.slice(0, -1)}u`,
    'other-network': '0xdAC17F958D2ee523a2206206994597C13D831ec7',
    'not-contract': TEST_ADDRESS,
    unverified: UNVERIFIED_TOKEN.id,
    imitation: FAKE_USDT.id,
  };
  for (const [state, input] of Object.entries(inputs)) {
    await field.fill(input);
    await captureScreen(page, `tokens-add-${state}`);
  }
  await applyScenario(page, 'node-error');
  await field.fill(USDT.id);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'tokens-add-failed');
});

test('every verified token', async ({page}) => {
  await openLockedPreview(page, 'funded-wallet');
  await page.evaluate(
    ({tokens, address}) => {
      for (const token of tokens) {
        window.preview.environment.node
          .addToken(token)
          .addBalance(address, 25n * 10n ** BigInt(token.decimals));
      }
    },
    {tokens: verifiedTokens.mainnet, address: TEST_ADDRESS},
  );
  await pressKeys(page, TEST_PASSCODE);
  await pressButton(page, 'Manage');
  await page.getByRole('radio', {name: /Shown/}).click();
  await captureScreen(page, 'tokens-verified');
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'tokens-verified-end');
});
