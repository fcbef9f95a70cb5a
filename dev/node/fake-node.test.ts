import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {getPublicKey} from '@noble/secp256k1';
import {utils} from 'tronweb';

import {computeAddress} from '@app/core/address';
import {
  buildTransaction,
  encodeSignedTransaction,
} from '@app/core/transaction/encoding';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {signTransaction} from '@app/core/transaction/signature';
import type {ChainClient} from '@app/services/chain/chain-client';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';
import {FakeClock} from '@dev/fakes/fake-clock';

import {USDT} from './default-tokens';
import {FakeNode} from './fake-node';
import {generateAddress, generateHash} from './generated-values';
import {MULTICALL_ADDRESS} from './multicall-contract';
import {convertAddressToHex} from './node-operation';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './time-units';

const privateKey = hexToBytes(generateHash('sender key'));
const ownerAddress = computeAddress(getPublicKey(privateKey, false));
const recipientAddress = generateAddress('recipient');
const transfer: TransactionIntent = {
  type: 'transfer',
  ownerAddress,
  recipientAddress,
  amountSun: 10_000_000n,
};

let clock: FakeClock;
let node: FakeNode;
let client: ChainClient;

beforeEach(() => {
  jest.useFakeTimers({now: Date.UTC(2027, 0, 10, 1), advanceTimers: true});
  clock = new FakeClock();
  node = new FakeNode(clock);
  client = createHttpChainClient({
    config: MAINNET_CONFIG,
    fetch: node.fetch,
    clock,
  });
  node.updateAccount(ownerAddress, {balanceSun: 1_000_000_000n});
  node.updateAccount(recipientAddress);
});

afterEach(() => {
  jest.useRealTimers();
});

async function signIntent(intent: TransactionIntent) {
  const {txId, rawBytes} = buildTransaction(intent, {
    solidBlock: await client.getLatestBlock('solidity'),
    headTimeMs: node.blocks.getHeadTimeMs(),
    sequenceNumber: 0,
    feeLimitSun: intent.type === 'tokenTransfer' ? 20_000_000n : 0n,
    permissionId: 0,
  });
  const signature = signTransaction(txId, privateKey);
  const signedHex = bytesToHex(encodeSignedTransaction(rawBytes, signature));
  return {txId, signedHex};
}

async function sendIntent(intent: TransactionIntent) {
  const {txId, signedHex} = await signIntent(intent);
  return {
    txId,
    signedHex,
    result: await client.broadcastTransaction(signedHex),
  };
}

function sendUsdt(amountBaseUnits: bigint) {
  node.fundToken(ownerAddress, USDT.id, amountBaseUnits);
  return sendIntent({
    type: 'tokenTransfer',
    ownerAddress,
    recipientAddress,
    contractAddress: USDT.id,
    amountBaseUnits,
  });
}

describe('a broadcast', () => {
  test('has a receipt on the full node first and on the solidity node a minute later', async () => {
    const {txId} = await sendIntent(transfer);
    const getPresence = async () => [
      (await client.getReceipt(txId, 'full')) !== null,
      (await client.getReceipt(txId, 'solidity')) !== null,
    ];

    expect(await getPresence()).toEqual([false, false]);
    clock.advanceTime(3000);
    expect(await getPresence()).toEqual([true, false]);
    clock.advanceTime(57_000);
    expect(await getPresence()).toEqual([true, true]);
  });

  test('is applied once when it is sent twice', async () => {
    const {signedHex} = await sendIntent(transfer);
    await client.broadcastTransaction(signedHex);

    expect(node.getBalanceSun(recipientAddress)).toBe(10_000_000n);
  });

  test('is refused after its expiration', async () => {
    const {signedHex} = await signIntent(transfer);
    clock.advanceTime(MINUTE_MS);

    expect(await client.broadcastTransaction(signedHex)).toMatchObject({
      code: 'TRANSACTION_EXPIRATION_ERROR',
    });
  });

  test("is refused with another chain's reference block", async () => {
    const {signedHex} = await signIntent(transfer);
    node.blocks.genesisBlockId = '0'.repeat(64);

    expect(await client.broadcastTransaction(signedHex)).toMatchObject({
      code: 'TAPOS_ERROR',
    });
  });

  test('of USDT to an empty address burns 130,285 energy', async () => {
    const {txId} = await sendUsdt(5n);
    clock.advanceTime(3000);

    expect(await client.getReceipt(txId, 'full')).toMatchObject({
      failure: null,
      feeSun: 13_028_500n,
    });
  });

  test('of USDT credits the recipient', async () => {
    await sendUsdt(5n);

    expect(await client.getTokenBalances(recipientAddress)).toEqual([
      {contractAddress: USDT.id, amountBaseUnits: 5n},
    ]);
  });

  test.each([
    ['refused', 'refused', 0n],
    ['replyLost', 'unknown', 10_000_000n],
    ['dropped', 'accepted', 0n],
  ] as const)(
    'under the fault %s is %s',
    async (fault, status, receivedSun) => {
      node.faults.broadcast = fault;
      const {result} = await sendIntent(transfer);

      expect(result.status).toBe(status);
      expect(node.getBalanceSun(recipientAddress)).toBe(receivedSun);
    },
  );
});

describe('over time', () => {
  test('half of the usage recovers in 12 hours', async () => {
    node.setUsage(ownerAddress, 'freeBandwidth', 600n);
    clock.advanceTime(12 * HOUR_MS);
    const url = `${MAINNET_CONFIG.nodeUrl}/wallet/getaccountresource?visible=true&address=${ownerAddress}`;

    expect(await (await node.fetch(url)).json()).toMatchObject({
      freeNetUsed: 300,
    });
  });

  test('an unstake can be withdrawn after 14 days', async () => {
    const amountSun = 5_000_000n;
    node.setStake(ownerAddress, 'energy', amountSun);
    await sendIntent({
      type: 'unstake',
      ownerAddress,
      resource: 'energy',
      amountSun,
    });
    clock.advanceTime(14 * DAY_MS);
    await sendIntent({type: 'withdraw', ownerAddress});

    expect(node.getBalanceSun(ownerAddress)).toBe(1_005_000_000n);
  });

  test('votes earn about 3% a year', async () => {
    const address = node.state.representatives[0]!.address;
    node.setVotes(ownerAddress, [{address, count: 1000n}]);
    clock.advanceTime(365 * DAY_MS);

    expect((await client.getRewardSun(ownerAddress)) / 10_000_000n).toBe(3n);
  });
});

describe('the index', () => {
  test('does not shift its pages when a row arrives between them', async () => {
    const txIds = [3, 2, 1].map(hours =>
      node.fundTrx(ownerAddress, 1n, {timeMs: Date.now() - hours * HOUR_MS}),
    );
    const first = await client.getTransactionPage(ownerAddress, {limit: 2});
    node.fundTrx(ownerAddress, 1n);
    const second = await client.getTransactionPage(ownerAddress, {
      limit: 2,
      cursor: first.nextCursor!,
    });

    expect([...first.rows, ...second.rows].map(row => row.txId)).toEqual(
      txIds.reverse(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test('lists the tokens of an address that was never activated', async () => {
    const address = generateAddress('unactivated');
    node.fundToken(address, USDT.id, 7n);

    expect(await client.getAccount(address)).toBeNull();
    expect(await client.getTokenBalances(address)).toEqual([
      {contractAddress: USDT.id, amountBaseUnits: 7n},
    ]);
  });

  test('serves token metadata', async () => {
    expect(await client.getTokenMetadata([USDT.id])).toEqual([
      {id: USDT.id, symbol: 'USDT', name: 'Tether USD', decimals: 6},
    ]);
  });
});

test('Multicall3 returns each result in the encoding of an independent library', async () => {
  const coder = new utils.ethersUtils.AbiCoder();
  const target = `0x${convertAddressToHex(USDT.id).slice(2)}`;
  const calls = [
    [target, false, '0x313ce567'],
    [target, true, '0xffffffff'],
  ];
  const results = [
    [true, coder.encode(['uint8'], [6])],
    [false, '0x'],
  ];

  const result = await client.callContract({
    ownerAddress,
    contractAddress: MULTICALL_ADDRESS,
    dataHex: `82ad56cb${coder.encode(['(address,bool,bytes)[]'], [calls]).slice(2)}`,
  });

  expect(result).toMatchObject({
    returnDataHex: coder.encode(['(bool,bytes)[]'], [results]).slice(2),
  });
});

test.each([
  ['unreachable', 'unreachable'],
  ['rateLimited', 'rateLimited'],
  ['errorReply', 'nodeError'],
] as const)('the outage %s fails a read with %s', async (outage, code) => {
  node.faults.outage = outage;
  const error = client
    .getAccount(ownerAddress)
    .catch((cause: unknown) => cause);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await error).toMatchObject({code});
});

test('an abort rejects a slow request', async () => {
  node.faults.latencyMs = MINUTE_MS;
  const controller = new AbortController();
  const response = node.fetch(MAINNET_CONFIG.nodeUrl, {
    signal: controller.signal,
  });
  controller.abort();

  await expect(response).rejects.toMatchObject({name: 'AbortError'});
});
