import fc from 'fast-check';
import * as v from 'valibot';

import {accountSchema} from '@app/core/chain/account';
import {ChainError} from '@app/core/chain/chain-error';
import {
  indexedTransactionSchema,
  internalTransferSchema,
  tokenEventSchema,
} from '@app/core/chain/index-records';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INTERNAL_TRANSFER_ROW,
  ROW_TX_ID,
  TOKEN_EVENT_ROW,
  TRANSFER_ROW,
  createTransactionRow,
} from '@test/support/index-rows';
import {USDT_CONTRACT_ADDRESS} from '@test/support/sample-addresses';
import {
  createBlockReply,
  createClientWithReply,
} from '@test/support/stub-chain-client';

import type {ChainClient} from './chain-client';

const PROPERTY_OPTIONS = {seed: 195, numRuns: 200};
const PAGE_QUERY = {limit: 200};

const ACCOUNT_REPLY = {
  address: TEST_ADDRESS,
  balance: 5,
  frozenV2: [{amount: 1}],
  unfrozenV2: [{unfreeze_amount: 1, unfreeze_expire_time: 1}],
  votes: [{vote_address: TEST_ADDRESS, vote_count: 1}],
  owner_permission: {threshold: 1, keys: [{address: TEST_ADDRESS, weight: 1}]},
};

const TOKEN_TRANSFER_ROW = createTransactionRow(
  'TriggerSmartContract',
  {contract_address: USDT_CONTRACT_ADDRESS, data: 'a9059cbb'.padEnd(136, '1')},
  '6869',
);

/** Generates `value` with one field, at any depth, removed or replaced by arbitrary JSON. */
function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.option(fc.jsonValue({maxDepth: 2}), {nil: undefined});
  if (typeof value !== 'object' || value === null) {
    return replacement;
  }
  const fieldMutations = Object.entries(value).map(([key, field]) =>
    createMutationArbitrary(field).map(mutatedField =>
      Object.assign(Array.isArray(value) ? [] : {}, value, {
        [key]: mutatedField,
      }),
    ),
  );
  return fc.oneof(replacement, ...fieldMutations);
}

function ignoreChainError(error: unknown): null {
  if (error instanceof ChainError) {
    return null;
  }
  throw error;
}

test('every int64 balance stays exact', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.bigInt({min: 0n, max: 2n ** 63n - 1n}),
      async balanceSun => {
        const client = createClientWithReply(
          `{"address":"${TEST_ADDRESS}","balance":${balanceSun}}`,
        );

        expect(await client.getAccount(TEST_ADDRESS)).toMatchObject({
          balanceSun,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every truncation of an account reply is invalid', async () => {
  const text = JSON.stringify(ACCOUNT_REPLY);

  for (let length = 0; length < text.length; length++) {
    await expect(
      createClientWithReply(text.slice(0, length)).getAccount(TEST_ADDRESS),
    ).rejects.toMatchObject({code: 'invalidReply'});
  }
});

test('a mutated account reply gives a valid account or a ChainError', async () => {
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(ACCOUNT_REPLY), async reply => {
      const account = await createClientWithReply(JSON.stringify(reply) ?? '')
        .getAccount(TEST_ADDRESS)
        .catch(ignoreChainError);

      expect(v.is(v.nullable(accountSchema), account)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each<[string, object, (client: ChainClient) => Promise<unknown>]>([
  ['block', createBlockReply(1), client => client.getLatestBlock('full')],
  [
    'resources',
    {TotalNetLimit: 1, NetUsed: 1},
    client => client.getAccountResources(TEST_ADDRESS),
  ],
  [
    'chain parameters',
    {chainParameter: [{key: 'getEnergyFee', value: 1}]},
    client => client.getChainParameters(),
  ],
  [
    'receipt',
    {id: ROW_TX_ID, blockTimeStamp: 1, receipt: {result: 'REVERT'}},
    client => client.getReceipt(ROW_TX_ID, 'full'),
  ],
  [
    'dry run',
    {
      result: {result: true, message: ''},
      constant_result: ['00'],
      transaction: {ret: [{}]},
    },
    client =>
      client.callContract({
        ownerAddress: TEST_ADDRESS,
        contractAddress: USDT_CONTRACT_ADDRESS,
        dataHex: '',
      }),
  ],
  [
    'broadcast',
    {result: false, code: 'SIGERROR', message: '00'},
    client => client.broadcastTransaction('00'),
  ],
  [
    'representative',
    {witnesses: [{address: TEST_ADDRESS, url: '', voteCount: 1}]},
    client => client.getRepresentatives(),
  ],
  [
    'delegation',
    {
      delegatedResource: [
        {
          from: TEST_ADDRESS,
          to: USDT_CONTRACT_ADDRESS,
          frozen_balance_for_energy: 1,
        },
      ],
    },
    client => client.getDelegations(TEST_ADDRESS, USDT_CONTRACT_ADDRESS),
  ],
  [
    'token metadata',
    {
      data: [
        {contract_address: USDT_CONTRACT_ADDRESS, symbol: 'A', decimals: '6'},
      ],
    },
    client => client.getTokenMetadata([USDT_CONTRACT_ADDRESS]),
  ],
  ['reward', {reward: 1}, client => client.getRewardSun(TEST_ADDRESS)],
  [
    'commission',
    {brokerage: 20},
    client => client.getCommissionPercent(TEST_ADDRESS),
  ],
  [
    'delegatable amount',
    {max_size: 1},
    client => client.getDelegatableSun(TEST_ADDRESS, 'energy'),
  ],
  [
    'delegation index',
    {account: TEST_ADDRESS, toAccounts: [USDT_CONTRACT_ADDRESS]},
    client => client.getDelegationCounterparties(TEST_ADDRESS),
  ],
  [
    'token balance',
    {data: [{address: TEST_ADDRESS, trc20: [{[USDT_CONTRACT_ADDRESS]: '1'}]}]},
    client => client.getTokenBalances(TEST_ADDRESS),
  ],
])(
  'a mutated %s reply throws nothing but a ChainError',
  async (_name, validReply, read) => {
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(validReply), async reply => {
        const client = createClientWithReply(JSON.stringify(reply) ?? '');

        await expect(
          read(client).catch(ignoreChainError),
        ).resolves.toBeDefined();
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([
  ['transfer', TRANSFER_ROW, 'getTransactionPage', indexedTransactionSchema],
  [
    'token transfer',
    TOKEN_TRANSFER_ROW,
    'getTransactionPage',
    indexedTransactionSchema,
  ],
  [
    'internal transfer',
    INTERNAL_TRANSFER_ROW,
    'getTransactionPage',
    internalTransferSchema,
  ],
  ['token event', TOKEN_EVENT_ROW, 'getTokenEventPage', tokenEventSchema],
] as const)(
  'a mutated %s row is valid or left out, and the next row stays',
  async (_name, validRow, method, recordSchema) => {
    const readRows = async (data: unknown[]) =>
      (await createClientWithReply({data})[method](TEST_ADDRESS, PAGE_QUERY))
        .rows;
    const [expectedRow] = await readRows([validRow]);

    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(validRow), async mutatedRow => {
        const rows = await readRows([mutatedRow, validRow]);

        expect(v.is(v.pipe(v.array(recordSchema), v.nonEmpty()), rows)).toBe(
          true,
        );
        expect(rows.at(-1)).toEqual(expectedRow);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
