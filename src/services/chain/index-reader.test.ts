import {encodeAddress} from '@app/core/address';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  COUNTERPARTY_ADDRESS,
  USDT_CONTRACT_ADDRESS,
} from '@test/support/sample-addresses';
import {
  createClientWithReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

import type {ChainClient} from './chain-client';

const USDT_BALANCE = {
  contractAddress: USDT_CONTRACT_ADDRESS,
  amountBaseUnits: 100n,
};
const USDT_BALANCE_ROW = {[USDT_CONTRACT_ADDRESS]: '100'};

async function readAllPages(client: ChainClient): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await client.getTransactionPage(TEST_ADDRESS, {
      limit: 1,
      cursor,
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

describe('token balances', () => {
  test('an activated account takes one request', async () => {
    const {client, requests} = createStubChainClient(() => ({
      data: [{address: TEST_ADDRESS}],
    }));

    expect(await client.getTokenBalances(TEST_ADDRESS)).toEqual([]);
    expect(requests).toHaveLength(1);
  });

  test('an address that was never activated gets every page of its balances', async () => {
    const replies = [
      {data: []},
      {data: [{[COUNTERPARTY_ADDRESS]: '1'}], meta: {fingerprint: 'second'}},
      {data: [USDT_BALANCE_ROW]},
    ];
    const {client} = createStubChainClient(
      (_request, index) => replies[index]!,
    );

    expect(await client.getTokenBalances(TEST_ADDRESS)).toEqual([
      {contractAddress: COUNTERPARTY_ADDRESS, amountBaseUnits: 1n},
      USDT_BALANCE,
    ]);
  });

  test('an endless balance list is an error', async () => {
    const {client} = createStubChainClient((_request, index) => ({
      data: [],
      meta: {fingerprint: `page${index}`},
    }));

    await expect(client.getTokenBalances(TEST_ADDRESS)).rejects.toMatchObject({
      code: 'invalidReply',
    });
  });

  test('a malformed balance hides no other', async () => {
    const trc20 = [
      null,
      {},
      {Tinvalid: '1'},
      {[COUNTERPARTY_ADDRESS]: '-1'},
      USDT_BALANCE_ROW,
    ];
    const client = createClientWithReply({
      data: [{address: TEST_ADDRESS, trc20}],
    });

    expect(await client.getTokenBalances(TEST_ADDRESS)).toEqual([USDT_BALANCE]);
  });

  test('the balances of another address are invalid', async () => {
    const client = createClientWithReply({
      data: [{address: COUNTERPARTY_ADDRESS}],
    });

    await expect(client.getTokenBalances(TEST_ADDRESS)).rejects.toMatchObject({
      code: 'invalidReply',
    });
  });
});

describe('token metadata', () => {
  const usdtRow = {
    contract_address: USDT_CONTRACT_ADDRESS,
    symbol: 'USDT',
    name: 'Tether USD',
    decimals: '6',
    type: 'trc20',
  };

  test('is requested in batches of 20', async () => {
    const addresses = Array.from({length: 45}, (_, index) =>
      encodeAddress(new Uint8Array(20).fill(index)),
    );
    const {client, requests} = createStubChainClient(() => ({data: []}));

    await client.getTokenMetadata(addresses);

    expect(
      requests.map(({url}) =>
        url.searchParams.get('contract_list')!.split(','),
      ),
    ).toEqual([
      addresses.slice(0, 20),
      addresses.slice(20, 40),
      addresses.slice(40),
    ]);
  });

  test.each<[string, object]>([
    ['an NFT', {type: 'trc721'}],
    ['a row with no decimals', {decimals: undefined}],
    ['a row with 1000 decimals', {decimals: 1000}],
    ['a contract that was not requested', {contract_address: TEST_ADDRESS}],
  ])('leaves out %s', async (_name, changes) => {
    const client = createClientWithReply({
      data: [
        {...usdtRow, contract_address: COUNTERPARTY_ADDRESS, ...changes},
        usdtRow,
      ],
    });

    expect(
      await client.getTokenMetadata([
        COUNTERPARTY_ADDRESS,
        USDT_CONTRACT_ADDRESS,
      ]),
    ).toEqual([
      {
        id: USDT_CONTRACT_ADDRESS,
        symbol: 'USDT',
        name: 'Tether USD',
        decimals: 6,
      },
    ]);
  });
});

describe('paging', () => {
  test('sends the query as index parameters', async () => {
    const {client, requests} = createStubChainClient(() => ({data: []}));

    await client.getTokenEventPage(TEST_ADDRESS, {
      limit: 50,
      minTimeMs: 1,
      maxTimeMs: 2,
      isOutgoingOnly: true,
      contractAddress: USDT_CONTRACT_ADDRESS,
    });

    expect(Object.fromEntries(requests[0]!.url.searchParams)).toEqual({
      limit: '50',
      order_by: 'block_timestamp,desc',
      min_timestamp: '1',
      max_timestamp: '2',
      only_from: 'true',
      contract_address: USDT_CONTRACT_ADDRESS,
    });
  });

  test('each page sends the fingerprint of the previous one', async () => {
    const fingerprints = ['a+b/c=', 'second', 'third'];
    const {client, requests} = createStubChainClient((_request, index) => ({
      data: [],
      meta: {fingerprint: fingerprints[index]},
    }));

    await readAllPages(client);

    expect(
      requests.map(({url}) => url.searchParams.get('fingerprint')),
    ).toEqual([null, ...fingerprints]);
  });

  test.each([1, 2, 30])(
    'a cursor cycle of length %d is an error',
    async cycleLength => {
      const {client} = createStubChainClient((_request, index) => ({
        data: [],
        meta: {fingerprint: `page${index % cycleLength}`},
      }));

      await expect(readAllPages(client)).rejects.toMatchObject({
        code: 'invalidReply',
      });
    },
  );

  test('success: false is not an empty history', async () => {
    const client = createClientWithReply({success: false, data: []});

    await expect(readAllPages(client)).rejects.toMatchObject({
      code: 'nodeError',
    });
  });
});
