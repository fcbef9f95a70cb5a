import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createClientWithReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

import type {ChainClient} from './chain-client';
import {MAX_REPLY_LENGTH} from './http-transport';
import {MAINNET_CONFIG} from './network-config';

const ACCOUNT_REPLY = {address: TEST_ADDRESS, balance: 5};
const TX_ID = 'ab'.repeat(32);

const neverReply = () => new Promise<never>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request neither sends nor stores cookies', async () => {
  const {client, requests} = createStubChainClient(() => ACCOUNT_REPLY);

  await client.getAccount(TEST_ADDRESS);

  expect(requests[0]!.credentials).toBe('omit');
});

describe('timeout and retry', () => {
  test('a successful read makes one request and leaves no timer', async () => {
    const {client, requests} = createStubChainClient(() => ACCOUNT_REPLY);

    await client.getAccount(TEST_ADDRESS);

    expect(requests).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a request is aborted and retried after 10 s', async () => {
    const {client, requests} = createStubChainClient((_request, index) =>
      index === 0 ? neverReply() : ACCOUNT_REPLY,
    );

    const account = client.getAccount(TEST_ADDRESS);
    await jest.advanceTimersByTimeAsync(9999);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(requests[0]!.signal.aborted).toBe(true);
    expect(await account).toMatchObject({balanceSun: 5n});
  });

  test('the second timeout rejects', async () => {
    const {client, requests} = createStubChainClient(neverReply);

    const error = client.getAccount(TEST_ADDRESS).catch(reason => reason);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await error).toMatchObject({code: 'timeout'});
    expect(requests).toHaveLength(2);
  });

  test('a cancelled request is aborted and not retried', async () => {
    const {client, requests} = createStubChainClient(neverReply);
    const controller = new AbortController();
    const account = client.getAccount(TEST_ADDRESS, {
      signal: controller.signal,
    });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(account).rejects.toMatchObject({name: 'AbortError'});
    expect(requests.map(({signal}) => signal.aborted)).toEqual([true]);
  });

  test('the retry waits for Retry-After', async () => {
    const {client, requests} = createStubChainClient((_request, index) =>
      index === 0
        ? new Response('', {status: 429, headers: {'Retry-After': '5'}})
        : ACCOUNT_REPLY,
    );

    const account = client.getAccount(TEST_ADDRESS);
    await jest.advanceTimersByTimeAsync(4999);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(await account).toMatchObject({balanceSun: 5n});
  });
});

describe('replies', () => {
  test('fault 13: an Error with status 200 is not a zero balance', async () => {
    await expect(
      createClientWithReply({Error: 'out of memory'}).getAccount(TEST_ADDRESS),
    ).rejects.toMatchObject({code: 'nodeError'});
  });

  test.each([429, 403])(
    'fault 13: status %d is not a zero balance',
    async status => {
      const {client} = createStubChainClient(
        () => new Response('{}', {status}),
      );

      const error = client.getAccount(TEST_ADDRESS).catch(reason => reason);
      await jest.runAllTimersAsync();

      expect(await error).toMatchObject({code: 'rateLimited'});
    },
  );

  test.each(['9007199254740993', '"9007199254740993"'])(
    'fault 18: the balance %s stays exact',
    async balanceJson => {
      const client = createClientWithReply(
        `{"address":"${TEST_ADDRESS}","balance":${balanceJson}}`,
      );

      expect((await client.getAccount(TEST_ADDRESS))?.balanceSun).toBe(
        9_007_199_254_740_993n,
      );
    },
  );

  test.each(['-1', '1.5', '1e6', 'null', '""'])(
    'the balance %s is invalid',
    async balanceJson => {
      const client = createClientWithReply(
        `{"address":"${TEST_ADDRESS}","balance":${balanceJson}}`,
      );

      await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({
        code: 'invalidReply',
      });
    },
  );

  test('an oversized reply is invalid', async () => {
    const client = createClientWithReply('{}'.padEnd(MAX_REPLY_LENGTH + 1));

    await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({
      code: 'invalidReply',
    });
  });

  describe.each<[string, (client: ChainClient) => Promise<unknown>]>([
    ['getAccount', client => client.getAccount(TEST_ADDRESS)],
    ['getAccountResources', client => client.getAccountResources(TEST_ADDRESS)],
    ['getChainParameters', client => client.getChainParameters()],
    ['getReceipt', client => client.getReceipt(TX_ID, 'solidity')],
    ['getRewardSun', client => client.getRewardSun(TEST_ADDRESS)],
    [
      'getDelegatableSun',
      client => client.getDelegatableSun(TEST_ADDRESS, 'energy'),
    ],
    [
      'getDelegationCounterparties',
      client => client.getDelegationCounterparties(TEST_ADDRESS),
    ],
    [
      'getDelegations',
      client => client.getDelegations(TEST_ADDRESS, COUNTERPARTY_ADDRESS),
    ],
    ['getTokenBalances', client => client.getTokenBalances(TEST_ADDRESS)],
    [
      'getTransactionPage',
      client => client.getTransactionPage(TEST_ADDRESS, {limit: 1}),
    ],
  ])('%s', (_name, read) => {
    test.each(['{"message":"Sign in to Wi-Fi"}', '[]', 'null', ''])(
      'rejects the unrelated reply %j',
      async text => {
        await expect(read(createClientWithReply(text))).rejects.toMatchObject({
          code: 'invalidReply',
        });
      },
    );
  });

  test('the account of another address is invalid', async () => {
    await expect(
      createClientWithReply(ACCOUNT_REPLY).getAccount(COUNTERPARTY_ADDRESS),
    ).rejects.toMatchObject({code: 'invalidReply'});
  });

  test('the receipt of another transaction is invalid', async () => {
    const client = createClientWithReply({
      id: 'cd'.repeat(32),
      blockTimeStamp: 1,
    });

    await expect(client.getReceipt(TX_ID, 'full')).rejects.toMatchObject({
      code: 'invalidReply',
    });
  });

  test('missing chain parameters are not zero fees', async () => {
    await expect(
      createClientWithReply({chainParameter: []}).getChainParameters(),
    ).rejects.toMatchObject({code: 'invalidReply'});
  });
});

describe('configuration', () => {
  test('sends the API key as a header', async () => {
    const {client, requests} = createStubChainClient(() => ({}), {
      ...MAINNET_CONFIG,
      apiKey: 'user-key',
    });

    await client.getAccount(TEST_ADDRESS);

    expect(requests[0]!.headers['TRON-PRO-API-KEY']).toBe('user-key');
  });

  test.each(['nodeUrl', 'indexUrl'])('refuses a %s without HTTPS', name => {
    const config = {...MAINNET_CONFIG, [name]: 'http://node.example'};

    expect(() => createStubChainClient(() => ({}), config)).toThrow('https://');
  });
});
