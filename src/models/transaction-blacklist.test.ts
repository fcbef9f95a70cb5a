import {USDT} from '@dev/node/default-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

const models = setUpTransactionModels();

test.each([false, true])(
  'fault 16: signs nothing when the recipient was blacklisted since the review (isBlacklistOptional: %s)',
  async isBlacklistOptional => {
    models.node.getToken(USDT.id).blacklist.add(COUNTERPARTY_ADDRESS);

    const result = await models.sendIntent(createUsdtTransfer(), {
      isBlacklistOptional,
    });

    expect(result).toEqual({
      status: 'invalid',
      issue: {code: 'recipientBlacklisted'},
    });
    expect(models.signedTxIds).toEqual([]);
  },
);

describe('when the blacklist cannot be read', () => {
  beforeEach(() => {
    models.node
      .addToken({...USDT, hasBlacklist: false})
      .addBalance(TEST_ADDRESS, 100_000_000n);
  });

  test('signs nothing', async () => {
    const result = await models.sendIntent(createUsdtTransfer());

    expect(result.status).toBe('error');
    expect(models.signedTxIds).toEqual([]);
  });

  test('sends if the review reported the failed check', async () => {
    const result = await models.sendIntent(createUsdtTransfer(), {
      isBlacklistOptional: true,
    });

    expect(result.status).toBe('submitted');
  });
});
