import {once} from 'node:events';
import {type RequestListener, type Server, createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {FakeClock} from '@dev/fakes/fake-clock';
import {HOUR_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {createBlockReply} from '@test/support/stub-chain-client';

import type {ChainClient} from './chain-client';
import {createHttpChainClient} from './http-chain-client';

const ACCOUNT_JSON = JSON.stringify({address: TEST_ADDRESS, balance: 5});
const NODE_URL = 'https://node.example';
/** Short, yet far longer than a loopback reply takes on a busy machine. */
const TIMEOUT_MS = 1500;

let server: Server;
let client: ChainClient;
let handleRequest: RequestListener;

const sendAccount: RequestListener = (_request, response) =>
  response.end(ACCOUNT_JSON);

beforeEach(async () => {
  server = createServer((request, response) =>
    handleRequest(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const loopbackUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  client = createHttpChainClient({
    config: {networkId: 'loopback', nodeUrl: NODE_URL, indexUrl: NODE_URL},
    // The server's rate limit reads the send time, so a busy machine cannot change the result.
    fetch: (url, init) =>
      fetch(url.replace(NODE_URL, loopbackUrl), {
        ...init,
        headers: {...init.headers, 'send-time-ms': String(Date.now())},
      }),
    clock: new FakeClock(),
    timeoutMs: TIMEOUT_MS,
  });
});

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

test.each<[string, string, RequestListener]>([
  [
    'a stalled body',
    'timeout',
    (_request, response) => response.write('{"address":'),
  ],
  ['a reset', 'unreachable', request => request.socket.resetAndDestroy()],
  [
    'HTML',
    'invalidReply',
    (_request, response) => response.end('<html>Sign in</html>'),
  ],
  [
    'a gateway error',
    'nodeError',
    (_request, response) => response.writeHead(502).end('{}'),
  ],
  [
    'truncated JSON',
    'invalidReply',
    (_request, response) => response.end(ACCOUNT_JSON.slice(0, -1)),
  ],
  [
    'a body shorter than its Content-Length',
    'unreachable',
    (request, response) =>
      response
        .writeHead(200, {'Content-Length': 100})
        .write('{}', () => request.socket.end()),
  ],
  [
    'an Error with status 200',
    'nodeError',
    (_request, response) => response.end('{"Error":"busy"}'),
  ],
])(
  '%s rejects with %s, and the next read succeeds',
  async (_name, code, sendFault) => {
    handleRequest = sendFault;
    await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({code});

    handleRequest = sendAccount;
    expect(await client.getAccount(TEST_ADDRESS)).toMatchObject({
      balanceSun: 5n,
    });
  },
);

test.each([429, 403])(
  'a burst completes on a server that answers %d above 3 requests a second',
  async status => {
    const acceptedTimesMs: number[] = [];
    handleRequest = (request, response) => {
      const sendTimeMs = Number(request.headers['send-time-ms']);
      if (sendTimeMs - (acceptedTimesMs.at(-3) ?? 0) < 1000) {
        response.writeHead(status).end('{"Error":"rate exceeded"}');
        return;
      }
      acceptedTimesMs.push(sendTimeMs);
      sendAccount(request, response);
    };

    const accounts = await Promise.all(
      Array.from({length: 9}, () => client.getAccount(TEST_ADDRESS)),
    );

    expect(accounts.map(account => account?.balanceSun)).toEqual(
      Array(9).fill(5n),
    );
  },
);

test('a repeating page cursor rejects on the second page', async () => {
  handleRequest = (_request, response) =>
    response.end('{"data":[],"meta":{"fingerprint":"same"}}');
  const {nextCursor} = await client.getTransactionPage(TEST_ADDRESS, {
    limit: 1,
  });

  await expect(
    client.getTransactionPage(TEST_ADDRESS, {limit: 1, cursor: nextCursor!}),
  ).rejects.toMatchObject({code: 'invalidReply'});
});

test('a node that is far behind is rejected until it catches up', async () => {
  let lagMs = HOUR_MS;
  handleRequest = (request, response) =>
    response.end(
      request.url === '/wallet/getblock'
        ? JSON.stringify(createBlockReply(Date.now() - lagMs))
        : ACCOUNT_JSON,
    );
  await expect(client.getLatestBlock('full')).rejects.toMatchObject({
    code: 'nodeBehind',
  });
  await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({
    code: 'nodeBehind',
  });

  lagMs = 0;

  expect(await client.getAccount(TEST_ADDRESS)).toMatchObject({balanceSun: 5n});
});

test('a lagging node behind a load balancer is rejected right after a passed check', async () => {
  const nowMs = Date.now();
  const replies = [
    createBlockReply(nowMs),
    {address: TEST_ADDRESS, latest_opration_time: nowMs - HOUR_MS},
    {address: TEST_ADDRESS, latest_opration_time: nowMs - 2 * HOUR_MS},
  ];
  handleRequest = (_request, response) =>
    response.end(JSON.stringify(replies.shift()));
  await client.verifyNodeLag();
  await client.getAccount(TEST_ADDRESS);

  await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({
    code: 'nodeBehind',
  });
});
