import type {Page} from '@playwright/test';

import {BURN_ADDRESS} from '@app/core/address';
import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {TEST_MNEMONIC, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  openPreview,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';
import {fillRecipient, startSend} from '../support/send-steps';

const {everyday, landlordLookalike, stranger, swapContract} = DEMO_ADDRESSES;

async function openReview(page: Page) {
  await pressButton(page, 'Continue');
  await pressKeys(page, '5');
  await pressButton(page, 'Review');
}

test('lookalike', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await startSend(page, 'USDT');
  await fillRecipient(page, landlordLookalike);
  await captureScreenWithText(
    page,
    'You entered',
    'checks-lookalike-recipient',
  );
  await openReview(page);
  await captureScreenWithText(page, 'Tick the box', 'checks-lookalike-review');
  await pressButton(page, 'Use Landlord');
  await captureScreenWithText(page, 'times before', 'checks-paid-before');
});

test('lookalike contact', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await selectTab(page, 'Settings');
  await pressButton(page, /^Address book/);
  await pressButton(page, 'Add a contact');
  await page.getByRole('textbox', {name: 'Name'}).fill('Rent');
  await page.getByRole('textbox', {name: 'Address'}).fill(landlordLookalike);
  await captureScreenWithText(page, 'You entered', 'checks-lookalike-contact');
});

test('lookalike delegation', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  // Only an activated address can receive a delegation.
  await page.evaluate(
    address => window.preview.environment.node.updateAccount(address),
    landlordLookalike,
  );
  await selectTab(page, 'Staking');
  await pressButton(page, 'Delegate');
  await page.getByRole('textbox', {name: 'Recipient'}).fill(landlordLookalike);
  await openReview(page);
  await captureScreenWithText(
    page,
    'Tick the box',
    'checks-lookalike-delegation',
  );
});

test('burn address and high fee', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(usdt => {
    const {options} = window.preview.environment.node.getToken(usdt);
    options.transferEnergy = {holder: 900_000n, nonHolder: 900_000n};
  }, USDT.id);
  await startSend(page, 'USDT');
  await fillRecipient(page, BURN_ADDRESS);
  await openReview(page);
  await captureScreenWithText(page, 'far above normal', 'checks-burn-high-fee');
});

test('contract and free later', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(
    addresses => {
      const {node} = window.preview.environment;
      node.registerContract(addresses.swapContract);
      node.setUsage(addresses.everyday, 'freeBandwidth', 600n);
    },
    {everyday, swapContract},
  );
  await startSend(page, 'TRX');
  await fillRecipient(page, swapContract);
  await openReview(page);
  await page.getByRole('checkbox').click();
  await captureScreenWithText(
    page,
    'No fee if you wait',
    'checks-contract-free-later',
  );
});

test('unverified token fee', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.evaluate(tokenId => {
    const {options} = window.preview.environment.node.getToken(tokenId);
    options.transferEnergy = {holder: 900_000n, nonHolder: 900_000n};
  }, UNVERIFIED_TOKEN.id);
  await startSend(page, UNVERIFIED_TOKEN.symbol);
  await fillRecipient(page, stranger);
  await openReview(page);
  await captureScreenWithText(page, 'Scam tokens', 'checks-unverified-fee');
});

test('pending check', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(() => {
    window.preview.environment.node.faults.interceptor = ({path}, respond) =>
      path.endsWith('/transactions') ? new Promise(() => {}) : respond();
  });
  await startSend(page, 'TRX');
  await fillRecipient(page, stranger);
  await openReview(page);
  await captureScreenWithText(page, 'Checking this address', 'checks-pending');
});

test('two paid addresses that look alike', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(addresses => {
    const {node} = window.preview.environment;
    for (const address of [addresses.landlord, addresses.landlordLookalike]) {
      node.fundTrx(address, 1_000_000n, {senderAddress: addresses.everyday});
    }
  }, DEMO_ADDRESSES);
  await startSend(page, 'TRX');
  await fillRecipient(page, landlordLookalike);
  await openReview(page);
  await captureScreenWithText(
    page,
    'Tick the box',
    'checks-lookalike-both-paid',
  );
});

test('missing fee with a foreign key', async ({page}) => {
  await openUnlockedPreview(page, 'foreign-key');
  await page.evaluate(
    address =>
      window.preview.environment.node.updateAccount(address, {balanceSun: 0n}),
    everyday,
  );
  await startSend(page, 'USDT');
  await fillRecipient(page, stranger);
  await pressButton(page, 'Continue');
  await pressKeys(page, '5');
  await captureScreenWithText(
    page,
    'more for the fee',
    'checks-foreign-key-fee',
  );
});

test('unchecked permissions', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet', 'offline');
  await pressButton(page, 'Receive');
  await captureScreenWithText(
    page,
    'Couldn’t check',
    'checks-permissions-failed',
  );
});

test('scan with changed permissions', async ({page}) => {
  await openUnlockedPreview(page, 'funded', 'empty-wallet');
  await page.evaluate(
    ({savings, attacker}) =>
      window.preview.environment.node.setControllingKey(savings, attacker),
    DEMO_ADDRESSES,
  );
  await pressButton(page, /switch wallet/);
  await pressButton(page, /Find active/);
  await captureScreenWithText(page, '3 active addresses', 'checks-scan');
});

test('failed check', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(usdt => {
    window.preview.environment.node.getToken(usdt).options.hasBlacklist = false;
  }, USDT.id);
  await startSend(page, 'USDT');
  await fillRecipient(page, stranger);
  await openReview(page);
  await captureScreenWithText(page, 'Some checks', 'checks-failed');
});

test('blacklist', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet', 'blacklisted');
  await startSend(page, 'USDT');
  await fillRecipient(page, stranger);
  await pressButton(page, 'Continue');
  await captureScreenWithText(page, 'Tether has frozen', 'checks-blacklisted');
});

test('restore', async ({page}) => {
  await openPreview(page);
  await pressButton(page, 'Restore a wallet');
  await page.evaluate(
    addresses =>
      window.preview.environment.node.setControllingKey(
        addresses.everyday,
        addresses.attacker,
      ),
    DEMO_ADDRESSES,
  );
  await page
    .getByRole('textbox', {name: 'Recovery phrase'})
    .fill(TEST_MNEMONIC);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressKeys(page, TEST_PASSCODE);
  await pressKeys(page, TEST_PASSCODE);
  await pressButton(page, 'Not now');
  await captureScreenWithText(page, 'Other key', 'checks-restore');
});

for (const scenario of ['permission-changed', 'foreign-key']) {
  test(scenario, async ({page}) => {
    await openUnlockedPreview(page, scenario);
    await captureScreenWithText(page, 'Other key', `checks-${scenario}-home`);
    await pressButton(page, 'Receive');
    await captureScreenWithText(
      page,
      'Other key',
      `checks-${scenario}-receive`,
    );
    await pressButton(page, 'Close');
    await selectTab(page, 'Staking');
    await captureScreenWithText(
      page,
      'Other key',
      `checks-${scenario}-staking`,
    );
  });
}
