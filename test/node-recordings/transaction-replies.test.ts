import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  loadRecording,
  loadSuccessfulRecordings,
} from '@test/support/endpoint-recordings';
import {createClientWithReply} from '@test/support/stub-chain-client';

test('reads the chain parameters', async () => {
  expect(
    await loadRecording('getchainparameters').client.getChainParameters(),
  ).toEqual({
    bandwidthPriceSun: 1000n,
    energyPriceSun: 100n,
    activationBandwidthFeeSun: 100_000n,
    activationFeeSun: 1_000_000n,
    activationBandwidthRate: 1n,
    memoFeeSun: 1_000_000n,
    maxFeeLimitSun: 15_000_000_000n,
    isTransferToContractForbidden: false,
    unstakeDelayDays: 14,
    maxLockPeriodBlocks: 864_000,
    blockRewardSun: 8_000_000n,
    voteRewardSun: 128_000_000n,
  });
});

describe('getblock', () => {
  test('reads the head block', async () => {
    expect(
      await loadRecording('getblock-header').client.getLatestBlock('full'),
    ).toEqual({
      id: '0000000000000032a962da9bd3248f2d3a86b826d04f169aaa5ec2b84d0e0488',
      number: 50,
      timestampMs: 1_799_574_024_000,
    });
  });

  test.each(['getblock-unknown', 'getblock-header'])(
    '%s is not a genesis block',
    async name => {
      await expect(
        loadRecording(name).client.getGenesisBlockId(),
      ).rejects.toMatchObject({code: 'invalidReply'});
    },
  );
});

describe('gettransactioninfobyid', () => {
  const recordings = loadSuccessfulRecordings('gettransactioninfobyid');

  function getExpectedFailure(name: string) {
    if (name.includes('out-of-energy')) {
      return 'outOfEnergy';
    }
    return name.includes('revert') ? 'reverted' : null;
  }

  test.each(recordings.filter(({reply}) => reply.id))(
    'reads the receipt of $name',
    async ({client, name, node, parameters, reply}) => {
      expect(await client.getReceipt(parameters.value, node)).toEqual({
        blockTimeMs: reply.blockTimeStamp,
        failure: getExpectedFailure(name),
        feeSun: BigInt(reply.fee ?? 0),
        bandwidthUsed: BigInt(reply.receipt.net_usage ?? 0),
        bandwidthFeeSun: BigInt(reply.receipt.net_fee ?? 0),
        energyUsed: BigInt(reply.receipt.energy_usage_total ?? 0),
        withdrawnSun: BigInt(
          reply.withdraw_amount ?? reply.withdraw_expire_amount ?? 0,
        ),
      });
    },
  );

  test.each(recordings.filter(({reply}) => !reply.id))(
    '$name has no receipt',
    async ({client, node, parameters}) => {
      expect(await client.getReceipt(parameters.value, node)).toBeNull();
    },
  );
});

test.each(loadSuccessfulRecordings('triggerconstantcontract'))(
  'classifies the dry run of $name',
  async ({client, name, parameters, reply}) => {
    const returnDataHex = reply.constant_result?.[0];
    const expectedResults: [RegExp, object][] = [
      [/revert|unknown-function/, {status: 'reverted', returnDataHex}],
      [/not-a-contract/, {status: 'contractMissing'}],
      [/invalid-address/, {status: 'aborted', message: reply.result.message}],
      [
        /./,
        {
          status: 'succeeded',
          returnDataHex,
          energyUsed: BigInt(reply.energy_used ?? 0),
          logCount: reply.logs?.length ?? 0,
        },
      ],
    ];

    const result = await client.callContract({
      ownerAddress: parameters.owner_address,
      contractAddress: parameters.contract_address,
      dataHex: '',
    });

    expect(result).toEqual(
      expectedResults.find(([pattern]) => pattern.test(name))![1],
    );
  },
);

test.each([
  ['success', 'accepted'],
  ['duplicate', 'unknown'],
  ['duplicate-pending', 'unknown'],
  ['invalid-hex', 'unknown'],
  ['truncated', 'unknown'],
  ['bad-signature', 'refused'],
  ['bandwidth', 'refused'],
  ['expired', 'refused'],
  ['insufficient-balance', 'refused'],
  ['permission-changed', 'refused'],
  ['tapos', 'refused'],
  ['unactivated-sender', 'refused'],
])('broadcasthex-%s is %s', async (suffix, status) => {
  const {client, parameters} = loadRecording(`broadcasthex-${suffix}`);

  expect(
    await client.broadcastTransaction(parameters.transaction),
  ).toMatchObject({status});
});

// An index row is this reply plus `block_timestamp`.
test.each<[string, object]>([
  ['cancel', {type: 'cancelUnstakes'}],
  ['claim', {type: 'claim'}],
  ['withdraw', {type: 'withdraw'}],
  [
    'delegate-locked',
    {
      type: 'delegate',
      resource: 'energy',
      amountSun: 100_000_000n,
      lockPeriodBlocks: 28_800,
    },
  ],
  [
    'undelegate',
    {
      type: 'undelegate',
      recipientAddress: TEST_ADDRESS,
      amountSun: 100_000_000n,
    },
  ],
  ['stake', {type: 'stake', resource: 'energy', amountSun: 50_000_000n}],
  ['stake-bandwidth', {type: 'stake', resource: 'bandwidth'}],
  ['unstake', {type: 'unstake', resource: 'energy', amountSun: 10_000_000n}],
  [
    'transfer',
    {type: 'transfer', recipientAddress: TEST_ADDRESS, amountSun: 10_000_000n},
  ],
  ['transfer-memo', {type: 'transfer', memo: 'invoice 42'}],
  ['transfer-above-2-pow-53', {amountSun: 2n ** 53n + 1n}],
  ['trc20-returns-true', {type: 'tokenTransfer', amountBaseUnits: 10n ** 19n}],
  [
    'trc20-revert',
    {type: 'tokenTransfer', amountBaseUnits: 1001n * 10n ** 18n},
  ],
  [
    'trc20-out-of-energy',
    {type: 'tokenTransfer', amountBaseUnits: 10_000_000n},
  ],
  [
    'vote',
    {type: 'vote', votes: [{count: 500n}, {count: 300n}, {count: 100n}]},
  ],
])(
  'decodes gettransactionbyid-%s as an index row',
  async (suffix, expected) => {
    const {text} = loadRecording(`gettransactionbyid-${suffix}`);
    const client = createClientWithReply(
      `{"data":[{"block_timestamp":1,${text.slice(1)}]}`,
    );

    const {rows} = await client.getTransactionPage(TEST_ADDRESS, {limit: 1});

    expect(rows).toMatchObject([{operation: expected}]);
  },
);
