import {HOUR_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {USDT_CONTRACT_ADDRESS} from '@test/support/sample-addresses';
import {
  createBlockReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

const NODE_TIME_MS = 1_800_000_000_000;
const NODE_BEHIND = {code: 'nodeBehind'};
const CALL = {
  ownerAddress: TEST_ADDRESS,
  contractAddress: USDT_CONTRACT_ADDRESS,
  dataHex: '313ce567',
};

function createNodeFixture({lagMs = 0, hasDateHeader = true}) {
  const node = {headTimeMs: NODE_TIME_MS - lagMs};
  const stub = createStubChainClient(({url}) => {
    const replies: Record<string, object> = {
      '/wallet/getblock': createBlockReply(node.headTimeMs),
      '/wallet/triggerconstantcontract': {
        result: {result: true},
        constant_result: [''],
        transaction: {
          raw_data: {
            timestamp: NODE_TIME_MS,
            expiration: node.headTimeMs + 60_000,
          },
        },
      },
    };
    return new Response(JSON.stringify(replies[url.pathname] ?? {}), {
      headers: hasDateHeader
        ? {Date: new Date(NODE_TIME_MS).toUTCString()}
        : {},
    });
  });
  return {...stub, node};
}

test('a head block far older than the Date header is behind', async () => {
  const {client} = createNodeFixture({lagMs: HOUR_MS});

  await expect(client.getLatestBlock('full')).rejects.toMatchObject(
    NODE_BEHIND,
  );
});

test('a dry run shows the lag with no extra request', async () => {
  const {client, requests} = createNodeFixture({
    lagMs: HOUR_MS,
    hasDateHeader: false,
  });

  await expect(client.callContract(CALL)).rejects.toMatchObject(NODE_BEHIND);
  expect(requests).toHaveLength(1);
});

test('with no Date header, a head that stops advancing is behind', async () => {
  const {client, clock} = createNodeFixture({hasDateHeader: false});
  await client.getLatestBlock('full');

  clock.advanceTime(HOUR_MS);

  await expect(client.getLatestBlock('full')).rejects.toMatchObject(
    NODE_BEHIND,
  );
});

test('with no Date header, a head that goes backwards is behind', async () => {
  const {client, node} = createNodeFixture({hasDateHeader: false});
  await client.getLatestBlock('full');

  node.headTimeMs -= HOUR_MS;

  await expect(client.getLatestBlock('full')).rejects.toMatchObject(
    NODE_BEHIND,
  );
});

test.each([true, false])(
  'fault 11: a wrong device clock is not a lag (Date header: %s)',
  async hasDateHeader => {
    const {client, clock} = createNodeFixture({hasDateHeader});
    await client.getLatestBlock('full');

    clock.shiftWallTime(5 * HOUR_MS);

    expect(await client.getLatestBlock('full')).toMatchObject({
      timestampMs: NODE_TIME_MS,
    });
  },
);

test('account reads reject while the node is behind', async () => {
  const {client} = createNodeFixture({lagMs: HOUR_MS});
  await client.callContract(CALL).catch(() => undefined);

  await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject(
    NODE_BEHIND,
  );
});

test('account reads succeed again when the node has caught up', async () => {
  const {client, node} = createNodeFixture({lagMs: HOUR_MS});
  await client.callContract(CALL).catch(() => undefined);

  node.headTimeMs = NODE_TIME_MS;

  expect(await client.getAccount(TEST_ADDRESS)).toBeNull();
});

test('verifyNodeLag rejects before any other measurement', async () => {
  const {client} = createNodeFixture({lagMs: HOUR_MS});

  await expect(client.verifyNodeLag()).rejects.toMatchObject(NODE_BEHIND);
});

test('verifyNodeLag uses a dry run in flight instead of a request', async () => {
  const {client, requests} = createNodeFixture({});

  await Promise.all([client.callContract(CALL), client.verifyNodeLag()]);

  expect(requests).toHaveLength(1);
});

test('concurrent calls of verifyNodeLag share one request', async () => {
  const {client, requests} = createNodeFixture({});

  await Promise.all([client.verifyNodeLag(), client.verifyNodeLag()]);

  expect(requests).toHaveLength(1);
});
