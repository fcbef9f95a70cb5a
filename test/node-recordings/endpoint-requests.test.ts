import type {ChainClient} from '@app/services/chain/chain-client';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  RECORDING_NAMES,
  type Recording,
  loadRecording,
} from '@test/support/endpoint-recordings';

describe('requests', () => {
  type SendRequest = (
    client: ChainClient,
    parameters: Recording['parameters'],
  ) => Promise<unknown>;

  test.each<[string, SendRequest]>([
    ['getaccount-plain', (client, {address}) => client.getAccount(address)],
    [
      'getaccountresource-plain',
      (client, {address}) => client.getAccountResources(address),
    ],
    ['getblock-header', client => client.getLatestBlock('full')],
    ['getblock-header-solidity', client => client.getLatestBlock('solidity')],
    [
      'gettransactioninfobyid-transfer',
      (client, {value}) => client.getReceipt(value, 'full'),
    ],
    [
      'gettransactioninfobyid-transfer-solidity',
      (client, {value}) => client.getReceipt(value, 'solidity'),
    ],
    [
      'broadcasthex-success',
      (client, {transaction}) => client.broadcastTransaction(transaction),
    ],
    [
      'getBrokerage-default',
      (client, {address}) => client.getCommissionPercent(address),
    ],
    ['getReward-zero', (client, {address}) => client.getRewardSun(address)],
    [
      'getcandelegatedmaxsize-bandwidth',
      (client, body) =>
        client.getDelegatableSun(body.owner_address, 'bandwidth'),
    ],
    [
      'getcandelegatedmaxsize-energy',
      (client, body) => client.getDelegatableSun(body.owner_address, 'energy'),
    ],
    [
      'getdelegatedresourceaccountindexv2-none',
      (client, {value}) => client.getDelegationCounterparties(value),
    ],
    [
      'getdelegatedresourcev2-locked',
      (client, body) => client.getDelegations(body.fromAddress, body.toAddress),
    ],
  ])('the client sends the request of %s', async (name, sendRequest) => {
    const {client, requests, path, parameters} = loadRecording(name);

    await sendRequest(client, parameters);

    expect(
      requests.map(({url, body}) => [url.pathname, JSON.parse(body!)]),
    ).toEqual([[path, parameters]]);
  });

  test('listwitnesses has visible in the URL', async () => {
    const {client, requests, path} = loadRecording('listwitnesses');

    await client.getRepresentatives();

    expect(requests[0]!.url.href).toBe(`https://api.trongrid.io${path}`);
  });
});

test.each(RECORDING_NAMES.map(loadRecording).filter(({isError}) => isError))(
  'the error reply of $name rejects a read',
  async ({client}) => {
    await expect(client.getAccount(TEST_ADDRESS)).rejects.toMatchObject({
      code: 'nodeError',
    });
  },
);
