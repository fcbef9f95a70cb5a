import {screen} from '@testing-library/react-native';

import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {renderScenarios} from '@test/support/render-app';
import {confirmWithPasscode, openReview} from '@test/support/send-steps';

const {stranger} = DEMO_ADDRESSES;

/** The review's blacklist check passes, and the one at Confirm fails. */
async function confirmWithUnreadableBlacklist() {
  const {node} = await renderScenarios('funded-wallet');
  await openReview('USDT', stranger);
  node
    .addToken({...USDT, hasBlacklist: false})
    .addBalance(TEST_ADDRESS, 500_000_000n);
  await confirmWithPasscode();
  return node;
}

test('a blacklist check that fails at Confirm stops the payment, and the review names it', async () => {
  await confirmWithUnreadableBlacklist();

  expect(screen.getByText('Not sent. No funds moved')).toBeVisible();
  expect(screen.getByText(/^Couldn’t check whether Tether/)).toBeVisible();
});

test('the next Confirm pays without the check that the review named', async () => {
  const node = await confirmWithUnreadableBlacklist();

  await confirmWithPasscode();

  expect(node.getTokenBalance(stranger, USDT.id)).toBe(5_000_000n);
});
