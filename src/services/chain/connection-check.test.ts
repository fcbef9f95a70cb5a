import {
  createBlockReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

import {checkConnection} from './connection-check';
import {MAINNET_CONFIG} from './network-config';

const SETTINGS = {
  nodeUrl: 'https://node.example',
  indexUrl: 'https://index.example',
};
const MAINNET_GENESIS_ID =
  '00000000000000001ebf88508a03865c71d452e25f4d51194196a1d22b6653dc';
const NILE_GENESIS_ID =
  '0000000000000000d698d4192c56cb6be724a558448e2684802de4d6cd8690dc';
const PRIVATE_GENESIS_ID = '0'.repeat(16).padEnd(64, 'c');
const HEAD_TIME_MS = 1_800_000_000_000;
const NO_ERRORS = {node: null, solidityNode: null, index: null};

function checkServers({
  genesisId = MAINNET_GENESIS_ID,
  solidLagMs = 57_000,
  missingPath = '',
  indexUrl = SETTINGS.indexUrl,
}) {
  return checkConnection(
    {...SETTINGS, indexUrl},
    config =>
      createStubChainClient(({url, body}) => {
        const rootPath = url.pathname.split('/')[1];
        if (rootPath === missingPath) {
          return new Response('', {status: 404});
        }
        if (rootPath === 'v1') {
          return {data: []};
        }
        if (body?.includes('id_or_num')) {
          return {blockID: genesisId};
        }
        return createBlockReply(
          HEAD_TIME_MS - (rootPath === 'walletsolidity' ? solidLagMs : 0),
        );
      }, config).client,
  );
}

test.each([
  [MAINNET_GENESIS_ID, 'mainnet'],
  [NILE_GENESIS_ID, 'nile'],
  [PRIVATE_GENESIS_ID, PRIVATE_GENESIS_ID],
])('genesis %s identifies the network', async (genesisId, networkId) => {
  expect(await checkServers({genesisId})).toEqual({
    ok: true,
    value: {...SETTINGS, networkId},
  });
});

test.each([
  ['wallet', 'node'],
  ['walletsolidity', 'solidityNode'],
  ['v1', 'index'],
])(
  'a server without /%s fails only the %s check',
  async (missingPath, server) => {
    expect(await checkServers({missingPath})).toEqual({
      ok: false,
      error: {...NO_ERRORS, [server]: 'nodeError'},
    });
  },
);

test('a solidity node far behind the full node fails', async () => {
  expect(await checkServers({solidLagMs: 3_600_000})).toEqual({
    ok: false,
    error: {...NO_ERRORS, solidityNode: 'nodeBehind'},
  });
});

test("a Nile node with mainnet's index fails", async () => {
  expect(
    await checkServers({
      genesisId: NILE_GENESIS_ID,
      indexUrl: MAINNET_CONFIG.indexUrl,
    }),
  ).toEqual({
    ok: false,
    error: {...NO_ERRORS, index: 'otherNetwork'},
  });
});
