import {validateIntent} from '@app/core/transaction/validation';
import {USDT} from '@dev/node/default-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createUsdtTransfer,
  setUpTransactionModels,
} from '@test/support/transaction-harness';

import {readBlacklistStatus} from './token-contract';

const models = setUpTransactionModels();

test.each([
  {listedAddress: TEST_ADDRESS, expectedCode: 'senderBlacklisted'},
  {listedAddress: COUNTERPARTY_ADDRESS, expectedCode: 'recipientBlacklisted'},
])(
  'fault 16: a listed party gives the issue $expectedCode',
  async ({listedAddress, expectedCode}) => {
    const {node, network, fetchFacts} = models;
    const intent = createUsdtTransfer();
    node.getToken(USDT.id).blacklist.add(listedAddress);

    const {issue} = validateIntent(intent, {
      ...(await fetchFacts(intent)),
      blacklistStatus: await readBlacklistStatus(network.chainClient, intent),
    });

    expect(issue).toEqual({code: expectedCode});
  },
);

test('a reverted isBlackListed call is not read as unlisted', async () => {
  const {node, network} = models;
  node.addToken({...USDT, hasBlacklist: false});

  await expect(
    readBlacklistStatus(network.chainClient, createUsdtTransfer()),
  ).rejects.toThrow('failed with notToken');
});
