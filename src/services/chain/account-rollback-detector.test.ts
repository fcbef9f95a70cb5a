import {HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {createStubChainClient} from '@test/support/stub-chain-client';

const SERVER_TIME_MS = 1_800_000_000_000;
const NODE_BEHIND = {code: 'nodeBehind'};

function createAccountReply(ageMs: number, address = TEST_ADDRESS) {
  return {address, latest_opration_time: SERVER_TIME_MS - ageMs};
}

/** Each request gets the next account, as from the nodes behind a load balancer. `null` is not activated. */
function createClientWithAccounts(...accounts: (object | null)[]) {
  return createStubChainClient(({url}, index) => {
    const account = accounts[index];
    return Response.json(
      url.pathname.startsWith('/v1/')
        ? {data: account ? [account] : []}
        : (account ?? {}),
      {headers: {Date: new Date(SERVER_TIME_MS).toUTCString()}},
    );
  });
}

describe.each(['getAccount', 'getTokenBalances'] as const)('%s', method => {
  test('rejects a reply that lacks an operation of an earlier reply', async () => {
    const {client} = createClientWithAccounts(
      createAccountReply(HOUR_MS),
      createAccountReply(2 * HOUR_MS),
    );
    await client[method](TEST_ADDRESS);

    await expect(client[method](TEST_ADDRESS)).rejects.toMatchObject(
      NODE_BEHIND,
    );
  });

  test('rejects a reply that lacks the activation of an earlier reply', async () => {
    const {client} = createClientWithAccounts(
      {address: TEST_ADDRESS, create_time: SERVER_TIME_MS - HOUR_MS},
      null,
    );
    await client[method](TEST_ADDRESS);

    await expect(client[method](TEST_ADDRESS)).rejects.toMatchObject(
      NODE_BEHIND,
    );
  });
});

test('accepts the next current reply after a rejection', async () => {
  const {client} = createClientWithAccounts(
    createAccountReply(HOUR_MS),
    createAccountReply(2 * HOUR_MS),
    createAccountReply(HOUR_MS),
  );
  await client.getAccount(TEST_ADDRESS);
  await client.getAccount(TEST_ADDRESS).catch(() => undefined);

  expect(await client.getAccount(TEST_ADDRESS)).not.toBeNull();
});

test('accepts a reply that lacks only a recent operation, which can still be dropped', async () => {
  const {client} = createClientWithAccounts(
    createAccountReply(MINUTE_MS),
    createAccountReply(HOUR_MS),
  );
  await client.getAccount(TEST_ADDRESS);

  expect(await client.getAccount(TEST_ADDRESS)).not.toBeNull();
});

test('accepts an older account 5 minutes after the last reply with the newer one', async () => {
  const {client, clock} = createClientWithAccounts(
    createAccountReply(HOUR_MS),
    createAccountReply(2 * HOUR_MS),
  );
  await client.getAccount(TEST_ADDRESS);

  clock.advanceTime(5 * MINUTE_MS);

  expect(await client.getAccount(TEST_ADDRESS)).not.toBeNull();
});

test('compares no reply with that of another address', async () => {
  const {client} = createClientWithAccounts(
    createAccountReply(HOUR_MS),
    createAccountReply(2 * HOUR_MS, COUNTERPARTY_ADDRESS),
  );
  await client.getAccount(TEST_ADDRESS);

  expect(await client.getAccount(COUNTERPARTY_ADDRESS)).not.toBeNull();
});

test('accepts an index that omits the times of the node', async () => {
  const {client} = createClientWithAccounts(createAccountReply(HOUR_MS), {
    address: TEST_ADDRESS,
  });
  await client.getAccount(TEST_ADDRESS);

  expect(await client.getTokenBalances(TEST_ADDRESS)).toEqual([]);
});
